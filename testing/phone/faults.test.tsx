import { Modal, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { layoutFaults } from './device/faults';
import { press } from './device/finger';
import { AT_REST, isAndroid, phone } from './device/phones';
import { settle } from './device/system';

const Key = ({ id = 'key', ...style }) => (
  <Pressable testID={id} style={{ width: 44, height: 44, ...style }} />
);
const Words = (style) => <Text style={{ fontSize: 16, ...style }}>Macroeconomics</Text>;
const row = { flexDirection: 'row' };
const show = (content) => render(<View style={{ flex: 1, paddingTop: 100 }}>{content}</View>);

const PUSHED_OUT = (
  <View style={row}>
    <View style={{ ...row, alignItems: 'center' }}>
      <View style={{ ...row, flexShrink: 1 }}>
        <Key id='chip' flexGrow={1} />
      </View>
    </View>
    <Key />
  </View>
);
const COVERED = [<Key key={1} />, <Key key={2} id='other' marginTop={-30} />];

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(phone, AT_REST);
});

test.each(
  Object.entries({
    'key: off the side': PUSHED_OUT,
    'key: too small': <Key height={30} />,
    'key: outside the safe area': <Key marginTop={-90} />,
    'key: out of view': <Key marginTop={900} />,
    'key: overlaps other': COVERED,
    'key: covered by other': COVERED,
    'Macroeconomics: a word is split': <Words width={100} />,
    'Macroeconomics: text is cut': <Words height={10} />,
    'Macroeconomics: overlaps Macroeconomics': [<Words key={1} />, <Words key={2} top={-15} />],
    'stacked dialogs': (
      <Modal>
        <Modal />
      </Modal>
    )
  })
)('the checks notice "%s"', (fault, content) => {
  show(content);
  expect(layoutFaults()).toContain(fault);
});

test('only on Android does a text that should let touches through swallow them', () => {
  show([<Key key={1} />, <Words key={2} top={-30} pointerEvents='none' />]);
  expect(layoutFaults()).toEqual(isAndroid ? ['key: covered by Macroeconomics'] : []);
});

test.each([
  ['nothing', PUSHED_OUT],
  ['other', COVERED]
])('a tap that would reach %s fails', async (reached, content) => {
  show(content);
  await expect(press(screen.getByTestId('key'))).rejects.toThrow(`reaches ${reached}`);
});

test('the keyboard hides what lies under it', async () => {
  show(
    <ScrollView>
      <TextInput testID='field' style={{ marginTop: 600, height: 44, fontSize: 16 }} />
    </ScrollView>
  );
  act(() => screen.UNSAFE_getByType(TextInput).instance.focus());
  await settle();
  expect(layoutFaults()).toEqual(['field: focused but hidden']);
  await expect(press(screen.getByTestId('field'))).rejects.toThrow('reaches nothing');
});
