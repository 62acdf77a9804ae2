import { Tabs as RadixTabs } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';

interface TabsProps<Value extends string> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onValueChange: (value: NoInfer<Value>) => void;
  /** The panel of the selected tab. */
  children: ReactNode;
}

export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onValueChange,
  children,
}: TabsProps<Value>): ReactElement {
  return (
    <RadixTabs.Root
      value={value}
      onValueChange={(nextValue) => onValueChange(nextValue as Value)}
      className="flex min-w-0 flex-col gap-4"
    >
      <RadixTabs.List
        aria-label={label}
        className="flex max-w-full flex-wrap rounded-control bg-surface-muted p-1 sm:w-fit max-sm:[&:has(>:nth-child(4))>*]:basis-1/2"
      >
        {tabs.map((tab) => (
          <RadixTabs.Trigger
            key={tab.value}
            value={tab.value}
            className="min-h-11 grow whitespace-nowrap rounded-[9px] p-1.5 text-label text-secondary outline-offset-0 hover:text-primary data-[state=active]:bg-surface data-[state=active]:text-primary data-[state=active]:shadow-card sm:px-4 md:min-h-9"
          >
            {tab.label}
            {tab.count ? ` · ${tab.count.toLocaleString('en-SG')}` : ''}
          </RadixTabs.Trigger>
        ))}
      </RadixTabs.List>
      <RadixTabs.Content value={value} tabIndex={-1} className="flex flex-col gap-4 outline-none">
        {children}
      </RadixTabs.Content>
    </RadixTabs.Root>
  );
}
