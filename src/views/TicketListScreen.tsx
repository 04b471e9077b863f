import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListHeader } from '../components/list/ListHeader';
import { ListSummary } from '../components/list/ListSummary';
import { TicketCard } from '../components/list/TicketCard';
import {
  Button,
  Chip,
  EmptyState,
  IconButton,
  Notice,
  Row,
  SearchField,
  space,
  Stack,
  themedStyles,
  usePageWidth,
  useWindowShape,
  Waiting,
} from '../ui';
import {
  STATUS_FILTERS,
  useTicketListViewModel,
} from '../viewmodels/useTicketListViewModel';

const ROOM_FOR_NEW_BUTTON = 92;

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  newButton: { position: 'absolute' },
}));

export function TicketListScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { short } = useWindowShape();
  const model = useTicketListViewModel();
  const retry = { label: t('app.retry'), onPress: model.refresh };

  const controls = (
    <Stack gap="xs">
      {short && <ListSummary compact draftCount={model.draftCount} />}
      {model.olderFailed && (
        <Notice tone="bad" text={t('list.olderFailed')} action={retry} />
      )}
      {model.refusal !== undefined && (
        <Notice
          tone="warning"
          text={t('list.refused', { reason: model.refusal })}
          action={retry}
        />
      )}
      {model.emptiness !== 'noTickets' && (
        <>
          <Row role="radiogroup" aria-label={t('list.filter')} wrap gap="xs">
            {STATUS_FILTERS.map(filter => (
              <Chip
                key={filter}
                label={t(`ticket.statuses.${filter}`)}
                chosen={filter === model.filter}
                onPress={() => model.setFilter(filter)}
              />
            ))}
          </Row>
          <SearchField
            label={t('list.search')}
            clearLabel={t('list.clearSearch')}
            value={model.query}
            onChangeText={model.setQuery}
          />
        </>
      )}
    </Stack>
  );

  const empty = {
    loading: <Waiting label={t('list.looking')} />,
    noTickets: (
      <EmptyState
        icon="file-text"
        title={t('list.emptyTitle')}
        body={t('list.emptyBody')}
      >
        <Button
          icon="plus"
          label={t('list.newTicket')}
          onPress={model.create}
        />
      </EmptyState>
    ),
    noMatch: (
      <EmptyState
        icon="search"
        title={t('list.noMatchTitle')}
        body={t('list.noMatchBody')}
      >
        <Button
          kind="secondary"
          label={t('list.showAll')}
          onPress={model.showAll}
        />
      </EmptyState>
    ),
  }[model.emptiness];

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ListHeader
        businessName={model.businessName}
        syncStatus={model.syncStatus}
        draftCount={model.draftCount}
        onSync={model.refresh}
        onSettings={model.openSettings}
      />
      <FlatList
        data={model.shown}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => (
          <TicketCard summary={item} today={model.today} onOpen={model.open} />
        )}
        ListHeaderComponent={controls}
        ListEmptyComponent={empty}
        initialNumToRender={7}
        windowSize={5}
        onEndReached={model.showMore}
        refreshing={model.refreshing}
        onRefresh={model.refresh}
        keyboardShouldPersistTaps="handled"
        // Clipping would take the search field's focus away on Android.
        removeClippedSubviews={false}
        contentContainerStyle={[
          usePageWidth(),
          {
            paddingTop: space.sm,
            paddingBottom: insets.bottom + ROOM_FOR_NEW_BUTTON,
          },
        ]}
      />
      {model.emptiness !== 'noTickets' && (
        <View
          style={[
            styles.newButton,
            {
              right: insets.right + space.lg,
              bottom: insets.bottom + space.lg,
            },
          ]}
        >
          <IconButton
            kind="floating"
            icon="plus"
            label={t('list.newTicket')}
            onPress={model.create}
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
