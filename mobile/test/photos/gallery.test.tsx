import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { LotGallery } from '@/components/photos/LotGallery';
import { LotPhoto } from '@/components/photos/LotPhoto';
import { serverUrl } from '@/constants/server';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aLot, anImage } from '../support/fixtures';
import { passTime, renderScreen, setOffline } from '../support/render';

const images = [
  anImage('a', { label: 'open_crate', createdAt: '2020-01-06T00:45:00Z' }),
  anImage('b'),
  anImage('c', { label: 'cut_fruit' }),
];

const layers = () => screen.UNSAFE_queryAllByType(Image);
const layerOf = (path) => layers().find(({ props }) => props.source.uri === serverUrl(path));

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await passTime(100);
}

async function openFullScreen(lot) {
  await renderScreen(<LotGallery lot={lot} />);
  await press(/Open full screen/);
  const layout = { width: 390, height: 500 };
  fireEvent(screen.getByTestId('photo-stage'), 'layout', { nativeEvent: { layout } });
}

test('a list photo loads its placeholder and thumbnail alone, and keeps it on the disk', async () => {
  await renderScreen(<LotPhoto image={images[0]} size={64} />);
  expect(layers()).toHaveLength(2);
  expect(layerOf(images[0].placeholder)).toBeDefined();
  expect(layerOf(images[0].thumbnailUrl).props.cachePolicy).toBe('memory-disk');
});

test('the gallery names the photo, loads only its neighbour, and prefetches the next cover', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const nextCover = anImage('next');
  await renderScreen(<LotGallery lot={aLot({ images, nextLot: aLot({ images: [nextCover] }) })} />);
  for (const text of ['1/3', 'Open crate', '6 Jan 2020, 06:15']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(images.map(({ galleryUrl }) => Boolean(layerOf(galleryUrl)))).toEqual([true, true, false]);
  expect(prefetch.mock.calls.flat(2)).toContain(serverUrl(nextCover.galleryUrl));

  await press('Photo 3 of 3, Cut fruit', 'tab');
  expect(screen.getByText('3/3')).toBeOnTheScreen();
  expect(layerOf(images[2].galleryUrl)).toBeDefined();
});

test('a failed photo loads again on a tap, and by itself when the connection returns', async () => {
  await renderScreen(<LotGallery lot={aLot({ images })} />);
  const cover = () => layerOf(images[0].galleryUrl);
  fireEvent(cover(), 'error');
  expect(cover()).toBeUndefined();
  await press('Reload photo');
  expect(screen.queryByText('Reload photo')).toBeNull();

  await setOffline(true);
  fireEvent(cover(), 'error');
  await setOffline(false);
  expect(cover()).toBeDefined();
});

test('full screen loads the 1600 px photo only on zoom, and follows the auction', async () => {
  const lot = aLot({ images });
  await openFullScreen(lot);
  expect(layerOf(images[0].url)).toBeUndefined();
  await press('Zoom in');
  expect(layerOf(images[0].url).props.allowDownscaling).toBe(false);

  const rival = {
    seq: 2,
    highBidId: 'x',
    pricePerCratePaise: 450_00,
    highBidderNo: 1,
    bidCount: 1,
  };
  await fakeLive.play(lotFrame('bid', lot, rival));
  expect(screen.getByText('₹450.00')).toBeOnTheScreen();
  expect(screen.getByText(/^[12]:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByTestId('bid-button')).toBeEnabled();
});

test("a sold lot's photos open with no bid bar", async () => {
  await openFullScreen(aLot({ images, status: 'sold' }));
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  expect(screen.queryByTestId('bid-button')).toBeNull();
});
