import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LimitedFontScale } from './LimitedFontScale';
import { Touchable } from './Touchable';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? COLORS.selection : COLORS.secondaryText;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, optionStyle, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={24} color={color} />}
            <AppText variant="control" color={color} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A row of filters that scrolls from edge to edge of the screen. */
export function Chips<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
    >
      <RadioGroup {...props} style={styles.chips} optionStyle={styles.chip} />
    </ScrollView>
  );
}

export function Segments<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <LimitedFontScale>
      <RadioGroup {...props} style={styles.segments} optionStyle={styles.segment} />
    </LimitedFontScale>
  );
}

/** Large options, each with an icon. */
export function ChoiceTiles<Value>(props: ChoiceProps<Value>): ReactElement {
  return <RadioGroup {...props} style={styles.tiles} optionStyle={styles.tile} />;
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: getTint(COLORS.selection),
  chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  chip: { paddingHorizontal: SPACING.stack, backgroundColor: COLORS.raised },
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  segment: { flex: 1, padding: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 14,
    borderRadius: RADII.field,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
});
