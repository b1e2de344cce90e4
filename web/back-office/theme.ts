import { PALETTE } from '@cornerpost/contracts';
import {
  ActionIcon,
  alpha,
  Badge,
  Button,
  Checkbox,
  Chip,
  colorsTuple,
  createTheme,
  darken,
  defaultVariantColorsResolver,
  EmptyState,
  Input,
  InputWrapper,
  Modal,
  Notification,
  Radio,
  Table,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import classes from './theme.module.css';

const resolveVariantColors: VariantColorsResolver = (input) => {
  const defaults = defaultVariantColorsResolver(input);
  const color = input.color?.startsWith('#') ? input.color : PALETTE.action;
  switch (input.variant) {
    case 'filled':
      return { ...defaults, hover: darken(color, 0.12) };
    case 'light':
      return {
        color,
        background: alpha(color, 0.12),
        hover: alpha(color, 0.16),
        border: `1px solid ${alpha(color, 0.33)}`,
      };
    case 'subtle':
      return { ...defaults, color };
    default:
      return defaults;
  }
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {},
  dark: {
    '--mantine-color-anchor': PALETTE.actionText,
    '--mantine-color-error': PALETTE.dangerText,
    '--mantine-color-placeholder': PALETTE.mutedText,
    '--mantine-color-default-color': PALETTE.text,
  },
});

export const theme = createTheme({
  fontFamily: '"Inter Variable", sans-serif',
  headings: { sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } } },
  white: PALETTE.onAction,
  primaryColor: 'action',
  colors: {
    action: colorsTuple(PALETTE.action),
    // Mantine uses shade 0 for text, 2 for dimmed text, 4 for borders, 5 for hover, 6 for controls and 7 for the page.
    dark: [
      PALETTE.text,
      PALETTE.secondaryText,
      PALETTE.mutedText,
      PALETTE.mutedText,
      '#343844',
      PALETTE.raisedHigh,
      PALETTE.raised,
      PALETTE.background,
      PALETTE.recessed,
      PALETTE.recessed,
    ],
  },
  defaultRadius: 14,
  cursorType: 'pointer',
  respectReducedMotion: true,
  focusClassName: classes.focusRing,
  variantColorResolver: resolveVariantColors,
  components: {
    ActionIcon: ActionIcon.extend({
      defaultProps: { variant: 'subtle', color: PALETTE.secondaryText, radius: 'xl', size: 36 },
    }),
    Badge: Badge.extend({ defaultProps: { variant: 'light' }, classNames: { root: classes.badge } }),
    Button: Button.extend({ defaultProps: { variant: 'filled', radius: 'xl', size: 'md', fz: 'sm', fw: 700 } }),
    Checkbox: Checkbox.extend({ classNames: { input: classes.choice } }),
    Chip: Chip.extend({ defaultProps: { icon: null }, classNames: { label: classes.chip } }),
    EmptyState: EmptyState.extend({ classNames: { title: classes.title }, styles: { title: { marginTop: 8 } } }),
    Input: Input.extend({ classNames: { input: classes.input } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.fieldLabel, description: classes.fieldNote, error: classes.fieldNote },
    }),
    Modal: Modal.extend({
      defaultProps: { centered: true, radius: 24, padding: 24, closeOnClickOutside: false },
      classNames: { content: classes.dialog, title: classes.title },
    }),
    Notification: Notification.extend({
      defaultProps: {
        radius: 20,
        color: 'transparent',
        bg: PALETTE.raisedHigh,
        withBorder: true,
        withCloseButton: false,
      },
    }),
    Radio: Radio.extend({ classNames: { radio: classes.choice } }),
    Table: Table.extend({
      defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'sm', borderColor: 'var(--divider)' },
      classNames: { th: classes.columnLabel, td: classes.cell },
    }),
  },
});
