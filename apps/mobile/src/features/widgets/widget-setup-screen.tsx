import { MAX_WIDGET_DOOR_COUNT } from '@serambi/contracts/widgets';
import {
  Checkbox,
  EmptyState,
  FormScreen,
  ListGroup,
  Section,
  SkeletonList,
  Text,
  useToast,
} from '@serambi/ui-mobile';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../common/forms/use-discard-guard';
import { useErrorText } from '../../common/i18n/error-text';
import { persistedQuery } from '../../common/queries/query-cache';
import { QueryState } from '../../common/queries/query-state';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useIsFeatureEnabled } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { UnitStatusBanner } from '../account/unit-status-banner';
import type { WidgetDoor } from './runtime/widget-storage';
import { useWidgetDoors } from './use-widget-doors';
import { WidgetInstructions } from './widget-instructions';
import { WidgetPreview } from './widget-preview';

interface DoorPickerProps {
  doors: WidgetDoor[];
  chosenDoors: WidgetDoor[];
  onToggle(doorId: string): void;
}

function DoorPicker({ doors, chosenDoors, onToggle }: DoorPickerProps): ReactElement {
  const { t } = useTranslation(['widgets', 'doors']);
  if (doors.length === 0) {
    return (
      <EmptyState
        icon="key-outline"
        title={t('doors:empty.title')}
        message={t('doors:empty.message')}
      />
    );
  }
  const counts = { chosenCount: chosenDoors.length, limit: MAX_WIDGET_DOOR_COUNT };
  const counter = (
    <Text aria-live="polite" variant="label" color="textSecondary" style={{ flexShrink: 0 }}>
      {t('doors.count', counts)}
    </Text>
  );
  return (
    <>
      <WidgetPreview doors={chosenDoors} />
      <Section title={t('doors.title', counts)} action={counter}>
        <ListGroup>
          {doors.map(({ id, name }) => {
            const isChosen = chosenDoors.some((door) => door.id === id);
            return (
              <Checkbox
                key={id}
                label={name}
                value={isChosen}
                isDisabled={!isChosen && chosenDoors.length >= MAX_WIDGET_DOOR_COUNT}
                onChange={() => onToggle(id)}
              />
            );
          })}
        </ListGroup>
      </Section>
      <WidgetInstructions />
    </>
  );
}

function WidgetForm(): ReactElement {
  const { t } = useTranslation(['widgets', 'common']);
  const { showToast } = useToast();
  const getErrorText = useErrorText('widgets');
  const isOnline = useIsOnline();
  const query = useApi().useQuery('get', '/doors', undefined, persistedQuery);
  const doors = query.data?.items ?? [];
  const { chosenDoors, isLoading, isDirty, isSaving, saveError, toggleDoor, saveDoors } =
    useWidgetDoors(doors);
  const { discardDialog } = useDiscardGuard(isDirty);

  return (
    <FormScreen
      title={t('title')}
      error={saveError ? getErrorText(saveError) : undefined}
      submit={{
        label: t('common:save'),
        isLoading: isSaving,
        isDisabled: !isDirty || !isOnline,
        onPress: () => saveDoors(() => showToast({ message: t('saved') })),
      }}
    >
      <UnitStatusBanner />
      <QueryState query={query}>
        {isLoading ? (
          <SkeletonList />
        ) : (
          <DoorPicker doors={doors} chosenDoors={chosenDoors} onToggle={toggleDoor} />
        )}
      </QueryState>
      {discardDialog}
    </FormScreen>
  );
}

export function WidgetSetupScreen(): ReactElement {
  return useIsFeatureEnabled('access') ? <WidgetForm /> : <Redirect href="/" />;
}
