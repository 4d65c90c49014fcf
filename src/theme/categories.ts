import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

import type {Category} from '../api/generated';
import type {ColorName} from './colors';

interface CategoryStyle {
  icon: MaterialDesignIconsIconName;
  foreground: ColorName;
  background: ColorName;
}

export const CATEGORIES: readonly Category[] = [
  'travel',
  'materials',
  'food',
  'tools',
  'fuel',
  'other',
];

export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  travel: {icon: 'rickshaw', foreground: 'travel', background: 'travelTint'},
  materials: {
    icon: 'wall',
    foreground: 'materials',
    background: 'materialsTint',
  },
  food: {icon: 'food', foreground: 'food', background: 'foodTint'},
  tools: {icon: 'hammer-wrench', foreground: 'tools', background: 'toolsTint'},
  fuel: {icon: 'gas-station', foreground: 'fuel', background: 'fuelTint'},
  other: {
    icon: 'dots-horizontal',
    foreground: 'other',
    background: 'otherTint',
  },
};
