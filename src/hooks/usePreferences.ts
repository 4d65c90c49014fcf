import type {Language} from '../i18n';
import {usePlatform} from '../platform/PlatformContext';
import {preferencesChanged} from '../store/preferencesSlice';
import {selectLanguage, selectServerUrl} from '../store/selectors';
import type {Appearance} from '../theme';
import {useAppDispatch, useAppSelector} from './useStore';

interface PreferenceControls {
  language: Language;
  appearance: Appearance;
  /** Empty when neither the build nor the user has named a server. */
  serverUrl: string;
  setLanguage(language: Language): void;
  setAppearance(appearance: Appearance): void;
  /** Takes a result of `parseServerUrl`, or null for the build's default. Call it only while signed out. */
  setServerUrl(serverUrl: string | null): void;
}

export function usePreferences(): PreferenceControls {
  const dispatch = useAppDispatch();
  const {appInfo} = usePlatform();
  return {
    language: useAppSelector(selectLanguage),
    appearance: useAppSelector(state => state.preferences.appearance),
    serverUrl: useAppSelector(state => selectServerUrl(state, appInfo)),
    setLanguage: language => dispatch(preferencesChanged({language})),
    setAppearance: appearance => dispatch(preferencesChanged({appearance})),
    setServerUrl: customServerUrl =>
      dispatch(preferencesChanged({customServerUrl})),
  };
}
