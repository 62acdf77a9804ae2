import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { tailwindPreset } from './tailwind-preset';

const { fontSize, borderRadius } = tailwindPreset.theme.extend;

const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(borderRadius) },
    classGroups: { 'font-size': [{ text: Object.keys(fontSize) }] },
  },
});

/** Joins class names. Of two Tailwind classes that conflict, the later one is kept. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
