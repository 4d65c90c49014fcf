import {i18n, LANGUAGES} from '../i18n';

const PRESET_KEYS = ['unclear', 'mismatch', 'duplicate', 'personal'] as const;

export function getPresetRejectReasons(): string[] {
  return PRESET_KEYS.map(key => i18n.t(`review:reject.presets.${key}`));
}

/** A preset is stored as text in the admin's language, which the employee may not read. Other text is returned unchanged. */
export function translateRejectReason(reason: string): string {
  const presetKey = PRESET_KEYS.find(key =>
    LANGUAGES.some(
      lng => i18n.t(`review:reject.presets.${key}`, {lng}) === reason,
    ),
  );
  return presetKey ? i18n.t(`review:reject.presets.${presetKey}`) : reason;
}
