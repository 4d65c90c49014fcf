import {useGetEmployeeDashboardQuery, type SiteResponse} from '../../../api';

/** Read from the home screen's data, which is also available offline. */
export function useActiveSites(): SiteResponse[] {
  const {data} = useGetEmployeeDashboardQuery();
  return data?.sites.filter(site => site.active) ?? [];
}
