import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { fillsLine, size, space } from '../../theme/tokens';
import { ErrorNote } from '../ui/ErrorNote';
import { NumberField } from '../ui/NumberField';
import type { SelectingFieldProps } from '../ui/SelectingField';
import { Text } from '../ui/Text';

type Props = Omit<SelectingFieldProps, 'aria-label'> & {
  title: string;
  testID: string;
  error?: string;
};

export function NumberRow({ title, error = '', ...field }: Props): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const errorId = `${field.testID}-error`;
  return (
    <View style={styles.row}>
      <View style={[styles.words, { flexBasis: 3 * size.touch * scale }]}>
        <Text>{title}</Text>
        <ErrorNote id={errorId} error={error} />
      </View>
      <NumberField
        {...field}
        aria-label={title}
        aria-invalid={error !== ''}
        aria-describedby={error ? errorId : undefined}
        style={[styles.field, error !== '' && styles.invalid, { width: 1.5 * size.touch * scale }]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs
  },
  words: fillsLine,
  field: { backgroundColor: palette.page },
  invalid: { borderColor: palette.danger }
}));
