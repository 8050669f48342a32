import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { size, space } from '../../theme/tokens';
import { ErrorNote } from '../ui/ErrorNote';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { Text } from '../ui/Text';

type Props = Omit<NumberFieldProps, 'aria-label'> & {
  title: string;
  testID: string;
  error?: string;
};

export function NumberRow({ title, error = '', ...field }: Props): ReactNode {
  const styles = useStyles();
  const width = 1.5 * size.touch * useWindowDimensions().fontScale;
  const errorId = `${field.testID}-error`;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{title}</Text>
        <ErrorNote id={errorId} error={error} />
      </View>
      <NumberField
        {...field}
        aria-label={title}
        aria-invalid={error !== ''}
        aria-describedby={error ? errorId : undefined}
        style={[styles.field, error !== '' && styles.invalid, { width }]}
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 3 * size.touch },
  field: { textAlign: 'right', backgroundColor: palette.page },
  invalid: { borderColor: palette.danger }
}));
