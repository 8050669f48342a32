import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

type Props = { text: string; found: string; onChange: (text: string) => void };

/** What was found stands directly under the field, where a keyboard leaves it in view. */
export function LabelFilter({ text, found, onChange }: Props): ReactNode {
  return (
    <View>
      <Field
        testID='label-filter'
        aria-label='Filter by label'
        placeholder='Filter by label'
        inputMode='search'
        autoCapitalize='none'
        clearButtonMode='while-editing'
        value={text}
        onChangeText={onChange}
      />
      <Announced words={found}>
        {found ? (
          <Text testID='labels-found' variant='small' tone='inkMuted' style={styles.found}>
            {found}
          </Text>
        ) : null}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  found: { marginTop: space.xs }
});
