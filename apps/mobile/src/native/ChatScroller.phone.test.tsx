import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { PATIENCE } from '../../test/phone/screen-steps';
import { ChatScroller } from './ChatScroller';

// FlashList's own test setup makes the list 900 high and each row 100.
const rows = Array.from({ length: 300 }, (_, index) => ({ key: String(index) }));

function show(startIndex) {
  const reports = { onLowestInView: jest.fn(), onAtEndChange: jest.fn() };
  render(
    <ChatScroller
      label="Messages"
      rows={rows}
      renderRow={({ key }) => <Text>{key}</Text>}
      leastHeightOf={() => 100}
      startIndex={startIndex}
      followsEnd
      onNearStart={() => {}}
      onNearEnd={() => {}}
      {...reports}
    />,
  );
  const { instance, props } = screen.UNSAFE_getByType(ScrollView);
  instance.scrollToEnd.mockClear();
  return {
    ...reports,
    scrollToEnd: instance.scrollToEnd,
    resize: (height) => props.onLayout({ nativeEvent: { layout: { height } } }),
    scrollTo: (y, height = 900) =>
      fireEvent.scroll(screen.getByLabelText('Messages'), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 30_000 },
          layoutMeasurement: { height },
        },
      }),
  };
}

test('a list that opens at a row reports only the screenful below it as seen', async () => {
  const list = show(20);
  await waitFor(() => expect(list.onAtEndChange).toHaveBeenCalledWith(false), PATIENCE);
  expect(screen.getByText('20')).toBeTruthy();
  const seen = list.onLowestInView.mock.calls.map(([{ key }]) => Number(key));
  expect(Math.max(...seen)).toBeLessThan(31);
});

test('the keyboard keeps the end in view, but only for a reader who was there', async () => {
  const list = show(undefined);
  list.resize(900);
  list.scrollTo(20_000);
  list.resize(500);
  list.resize(900);

  list.scrollTo(29_100);
  list.scrollTo(29_100, 500);
  expect(list.onAtEndChange.mock.calls).toEqual([[false], [true]]);
  list.resize(500);
  await waitFor(() => expect(list.scrollToEnd).toHaveBeenCalledWith({ animated: false }), PATIENCE);
  expect(list.scrollToEnd.mock.calls.filter(([{ animated }]) => !animated)).toHaveLength(1);
});
