import { type Estate, estateSettingsSchema, type Feature } from '@serambi/contracts/estates';
import { Card, IconCircle, Switch } from '@serambi/ui-web';
import { DoorOpen, type LucideIcon, Megaphone, MessagesSquare, Ticket, Video } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useApiForm } from '../../common/forms/use-api-form';
import { SettingsForm } from './settings-form';

const schema = estateSettingsSchema.pick({ enabledFeatures: true });

const FEATURES: Record<Feature, { label: string; hint: string; icon: LucideIcon }> = {
  access: {
    label: 'Door access',
    hint: 'Open gates, doors, lifts and barriers from the phone.',
    icon: DoorOpen,
  },
  intercom: {
    label: 'Video intercom',
    hint: 'Take calls from the panels at your entrances.',
    icon: Video,
  },
  passes: {
    label: 'Visitor passes',
    hint: 'Invite guests with a QR code that a reader or a guard checks.',
    icon: Ticket,
  },
  notices: { label: 'Notices', hint: 'Read what management posts.', icon: Megaphone },
  community: {
    label: 'Community',
    hint: 'Talk with neighbours, buy and sell. You handle reports.',
    icon: MessagesSquare,
  },
};

export function FeaturesCard({ estate }: { estate: Estate }): ReactElement {
  const form = useApiForm({
    schema,
    defaultValues: { enabledFeatures: estate.enabledFeatures },
    // Applies only the changed switches to the current list, which another manager may have edited.
    sendRequest: async ({ enabledFeatures: selected }): Promise<void> => {
      const initial = form.formState.defaultValues?.enabledFeatures ?? [];
      const isChanged = (feature: Feature): boolean =>
        selected.includes(feature) !== initial.includes(feature);
      const { data: current = estate } = await api.http.GET('/manager/estate');
      const enabledFeatures = [
        ...current.enabledFeatures.filter((feature) => !isChanged(feature)),
        ...selected.filter(isChanged),
      ];
      const { data: saved = current } = await api.http.PATCH('/manager/estate', {
        body: { enabledFeatures },
      });
      form.reset({ enabledFeatures: saved.enabledFeatures });
    },
    successMessage: 'Features saved',
  });
  return (
    <Card title="Features" description="What residents can do. Switching one off deletes nothing.">
      <SettingsForm form={form} saveLabel="Save features">
        <div className="divide-y">
          {Object.entries(FEATURES).map(([feature, { icon, ...text }]) => (
            <div key={feature} className="flex items-center gap-3 py-2.5">
              <IconCircle icon={icon} />
              <Switch
                value={feature}
                className="min-w-0 flex-1"
                {...text}
                {...form.register('enabledFeatures')}
              />
            </div>
          ))}
        </div>
      </SettingsForm>
    </Card>
  );
}
