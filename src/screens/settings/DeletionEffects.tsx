import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components';
import type {DeletionScope} from './deletionRequest';
import {PointList} from './PointList';

const REMOVED_KEYS = {
  account: ['account'],
  member: ['contact', 'photos', 'accountIfUnused'],
  business: ['records', 'people', 'accountIfUnused'],
} as const;

const KEPT_KEYS = {
  account: [],
  member: ['amounts', 'otherBusinesses'],
  business: ['exports', 'otherBusinesses'],
} as const;

export function DeletionEffects({scope}: {scope: DeletionScope}): ReactElement {
  const {t} = useTranslation('deletion');
  const keptPoints = KEPT_KEYS[scope].map(key => t(`kept.${key}`));
  return (
    <>
      <Card title={t('removed.title')}>
        <PointList
          icon="close"
          color="danger"
          points={REMOVED_KEYS[scope].map(key => t(`removed.${key}`))}
        />
      </Card>
      {keptPoints.length > 0 && (
        <Card title={t('kept.title')}>
          <PointList icon="check" color="success" points={keptPoints} />
        </Card>
      )}
    </>
  );
}
