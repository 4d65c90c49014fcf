import {waitFor} from '@testing-library/react-native';

import {getCurrentRoute} from '../support/renderApp';

export function waitForRoute(name: string, params?: object) {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({name, ...(params && {params})}),
  );
}
