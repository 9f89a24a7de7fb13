import type { ViewProps } from 'react-native';

import { i18n } from '@/src/i18n/i18n';
import type { NumberRange } from '@/src/rhythm/numberRange';

export type AccessibilityAction = { name: string; label: string; perform: () => void };

type Adjustable = {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  onStep: (direction: 1 | -1) => void;
  extraActions?: AccessibilityAction[];
};

/** Returns the props that offer `actions` to a screen reader. */
export function getActionProps(
  actions: AccessibilityAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.perform(),
  };
}

/** Returns the props that let a screen reader read and step a value that is otherwise dragged. */
export function getAdjustableProps(adjustable: Adjustable): ViewProps {
  const { label, value, valueText, range, onStep, extraActions = [] } = adjustable;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    ...getActionProps([
      {
        name: 'increment',
        label: i18n.t('numberField.increase', { label }),
        perform: () => onStep(1),
      },
      {
        name: 'decrement',
        label: i18n.t('numberField.decrease', { label }),
        perform: () => onStep(-1),
      },
      ...extraActions,
    ]),
  };
}
