import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dropdown } from '@/components/ui/Dropdown';
import { HeroBlock } from '@/components/ui/HeroBlock';
import { Text } from '@/components/ui/Text';
import { palettes } from '@/constants/palette';
import { resources } from '@/locales/resources';
import { usePreferences } from '@/stores/preferences';
import { passTime, renderScreen } from '../support/render';

const styleOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style);

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])(
  'every %s text colour has a contrast of 4.5 on its grounds',
  (scheme) => {
    const statuses = ['success', 'danger', 'warning'];
    const pairs = [
      ...['foreground', 'muted-foreground', ...statuses].flatMap((ink) => [
        [ink, 'background'],
        [ink, 'muted'],
      ]),
      ...statuses.map((status) => [status, `${status}-soft`]),
      ['background', 'primary'],
    ];
    const weak = pairs.filter((pair) => {
      const [darker, lighter] = pair
        .map((token) => luminance(palettes[scheme][token]))
        .sort((a, b) => a - b);
      return (lighter + 0.05) / (darker + 0.05) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);

test('the chosen theme colours text, and a hero block takes the opposite', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderScreen(
    <>
      <Text>page</Text>
      <HeroBlock onPress={jest.fn()}>
        <Text>hero</Text>
      </HeroBlock>
    </>,
  );
  const colors = () => ['page', 'hero'].map((text) => styleOf(text).color.toUpperCase());
  expect(colors()).toEqual([palettes.light.foreground, palettes.dark.foreground]);
  await act(async () => usePreferences.setState({ theme: 'dark' }));
  await passTime(0);
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  expect(colorScheme.get()).toBe('dark');
  expect(colors()).toEqual([palettes.dark.foreground, palettes.light.foreground]);
});

test('Devanagari gets its own font, room for vowel signs and no tracking, in any language', async () => {
  await renderScreen(
    <>
      <Text variant="label">हिन्दी</Text>
      <Text variant="label">English</Text>
    </>,
  );
  expect(styleOf('हिन्दी')).toMatchObject({
    fontFamily: 'NotoSansDevanagari_700Bold',
    lineHeight: 20,
  });
  expect(styleOf('हिन्दी').letterSpacing).toBeUndefined();
  expect(styleOf('English')).toMatchObject({
    fontFamily: 'PlusJakartaSans_700Bold',
    letterSpacing: 1,
  });
});

test('every Hindi string uses only slots that its English fills', () => {
  const flatten = (node, path) =>
    typeof node === 'string'
      ? [[path, node]]
      : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
  const english = Object.fromEntries(flatten(resources.en, ''));
  const stray = flatten(resources.hi, '').flatMap(([path, text]) =>
    (text.match(/{{\w+}}/g) ?? [])
      .filter((slot) => slot !== '{{count}}' && !english[path].includes(slot))
      .map((slot) => `${path} ${slot}`),
  );
  expect(stray).toEqual([]);
});

test('a dropdown names its value and reports the one picked', async () => {
  const onChange = jest.fn();
  const options = ['Apple', 'Mango'].map((label) => ({ label, value: label.toLowerCase() }));
  await renderScreen(
    <Dropdown label="Fruit" options={options} value="apple" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Fruit: Apple' }));
  await passTime(100);
  fireEvent.press(screen.getByRole('radio', { name: 'Mango' }));
  expect(onChange.mock.calls).toEqual([['mango']]);
});

test("the platform's picker shows and returns times in IST", async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeField label="Start" value="2027-01-06T19:00:00.000Z" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start: 7 Jan 2027, 00:30' }));
  const pickers =
    Platform.OS === 'ios'
      ? [() => screen.UNSAFE_getByType('DateTimePicker').props]
      : [0, 1].map((dialog) => () => DateTimePickerAndroid.open.mock.calls[dialog][0]);
  for (const picker of pickers) {
    expect(picker().timeZoneName).toBe('Asia/Kolkata');
    act(() => picker().onValueChange({}, new Date('2027-01-08T00:30:42Z')));
  }
  expect(onChange.mock.calls).toEqual([['2027-01-08T00:30:00.000Z']]);
});
