import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';

type Props = { title: string; icon: IconName };

export const ShelfHeading = memo(function ShelfHeading({ title, icon }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.tile}>
        <Icon name={icon} color='accentInk' />
      </View>
      <Heading of='group' style={styles.words}>
        {title}
      </Heading>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  tile: { padding: 6, borderRadius: corner.sm, backgroundColor: palette.accentWash },
  words: { flex: 1 }
}));
