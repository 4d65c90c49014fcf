import {alerts} from './alerts';
import {auth} from './auth';
import {calendar} from './calendar';
import {cash} from './cash';
import {common} from './common';
import {deletion} from './deletion';
import {errors} from './errors';
import {expense} from './expense';
import {members} from './members';
import {navigation} from './navigation';
import {notifications} from './notifications';
import {plan} from './plan';
import {reports} from './reports';
import {review} from './review';
import {settings} from './settings';
import {sync} from './sync';

export const hi = {
  alerts,
  auth,
  calendar,
  cash,
  common,
  deletion,
  errors,
  expense,
  members,
  navigation,
  notifications,
  plan,
  reports,
  review,
  settings,
  sync,
};
