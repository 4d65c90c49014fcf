import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type {Permissions} from '../permissions';

export const permissions: Permissions = {
  async requestCamera() {
    const {CAMERA} =
      Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
    return (await request(CAMERA)) === RESULTS.GRANTED;
  },
  async requestNotifications() {
    const {status} = await requestNotifications(['alert', 'sound']);
    return status === RESULTS.GRANTED;
  },
  async checkNotifications() {
    const {status} = await checkNotifications();
    return status === RESULTS.GRANTED;
  },
  openSystemSettings: () => openSettings('application'),
};
