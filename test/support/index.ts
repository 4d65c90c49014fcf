export {expectAccessibleControls} from './accessibility';
export * from './renderApp';
