import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard, StyleSheet, View} from 'react-native';

import {spacing, useTheme} from '../../theme';
import type {Action} from '../basics/Button';
import {Fab, FAB_CLEARANCE} from '../basics/Fab';
import {TextLink} from '../basics/TextLink';
import {
  QueryPlaceholder,
  StaleDataBanner,
  type LoadState,
} from '../feedback/QueryState';
import {RowsSkeleton} from '../feedback/Skeleton';
import {RowContainer} from '../rows/RowGroup';
import {SectionHeader} from '../rows/SectionHeader';
import {Footer} from './Footer';
import {createListEntries, type ListEntry} from './listEntries';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';
import {useScreenStyles} from './useScreenStyles';

export interface PagedLoadState<Item> extends LoadState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export type PagedListRef<Item> = FlashListRef<ListEntry<Item>>;

interface PagedListProps<Item> {
  ref?: Ref<PagedListRef<Item>>;
  query: PagedLoadState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title share a heading and a card. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the rows, and is shown in every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;

  fab?: Action;
  footer?: ReactNode;
}

function NextPageStatus({
  query,
}: {
  query: PagedLoadState<unknown>;
}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme().theme;
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('states.loading')}
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  if (
    !query.hasNextPage ||
    !query.fetchNextPage ||
    query.errorMessage === undefined
  ) {
    return null;
  }
  return (
    <TextLink
      icon="refresh"
      label={t('states.retryNextPage')}
      onPress={query.fetchNextPage}
    />
  );
}

/** A whole screen of rows on cards, with pull to refresh, paging and every query state. */
export function PagedList<Item>({
  ref,
  query,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  empty,
  skeleton = <RowsSkeleton />,

  fab,
  footer,
}: PagedListProps<Item>): ReactElement {
  const screenStyles = useScreenStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const entries = createListEntries(query.data ?? [], getKey, getSectionTitle);
  const paddingBottom =
    spacing.md + (footer ? 0 : bottomInset) + (fab ? FAB_CLEARANCE : 0);

  function renderEntry({item: entry}: {item: ListEntry<Item>}): ReactElement {
    return entry.type === 'section' ? (
      <View style={[styles.section, entry.isFirst && styles.firstSection]}>
        <SectionHeader title={entry.title} />
      </View>
    ) : (
      <RowContainer isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </RowContainer>
    );
  }

  function loadNextPage(): void {
    // After a failure the user retries; automatic attempts would loop at the end of the list.
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      query.errorMessage === undefined
    ) {
      query.fetchNextPage?.();
    }
  }

  return (
    <View style={screenStyles.screen}>
      <FlashList
        ref={ref}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        // The default keeps the old first row in view, which hides a new record above it.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        // The keyboard of a search field in the header would cover the last rows.
        onScrollBeginDrag={Keyboard.dismiss}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={{paddingHorizontal: spacing.md, paddingBottom}}
        ListHeaderComponent={
          // The last child is always present, so that a gap separates the header from the rows.
          <View style={styles.header}>
            {query.data !== undefined && <StaleDataBanner query={query} />}
            {header}
            <View>
              {query.data === undefined && (
                <QueryPlaceholder query={query} skeleton={skeleton} />
              )}
              {query.data?.length === 0 && empty}
            </View>
          </View>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
      />
      {fab && <Fab {...fab} />}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingTop: spacing.md},
  section: {paddingVertical: spacing.md},
  firstSection: {paddingTop: 0},
  spinner: {padding: spacing.lg},
});
