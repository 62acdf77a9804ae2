import type { Language } from '@serambi/contracts/common';
import { resources } from '../../../locales';
import type { WidgetTexts } from './widget-storage';

export function getWidgetTexts(language: Language): WidgetTexts {
  const { doors, widgets } = resources[language];
  const { ready, opening, opened } = doors.states;
  const states = { ready, opening, opened, ...widgets.failures };
  return { states, liftStates: { ...states, ...doors.liftStates }, ...widgets.prompts };
}
