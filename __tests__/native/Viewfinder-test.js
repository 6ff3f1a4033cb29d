import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { usePhotoOutput } from 'react-native-vision-camera';
import Viewfinder from '../../src/native/Viewfinder.js';

// The library's objects are created in C++, so its JavaScript cannot run under Jest.
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', usePhotoOutput: jest.fn() }));

const renderViewfinder = ({ width = 3024, height = 4032, hasFlash = true, ...props } = {}) => {
  const scaledImage = {
    saveToTemporaryFileAsync: jest.fn().mockResolvedValue('/cache/photo.jpg'),
    dispose: jest.fn(),
  };
  const image = {
    width,
    height,
    resizeAsync: jest.fn().mockResolvedValue(scaledImage),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  const photoOutput = { capturePhoto: jest.fn().mockResolvedValue(photo) };
  usePhotoOutput.mockReturnValue(photoOutput);

  const ref = createRef();
  render(<Viewfinder ref={ref} {...props} />, {
    createNodeMock: () => ({ controller: { device: { hasFlash } } }),
  });
  return { capturePhoto: ref.current.capturePhoto, photoOutput, photo, image, scaledImage };
};

test('returns the path of a temporary JPEG', async () => {
  const { capturePhoto, scaledImage } = renderViewfinder();

  await expect(capturePhoto()).resolves.toBe('/cache/photo.jpg');
  expect(scaledImage.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 70);
});

test.each([
  [3024, 4032, [960, 1280]],
  [4000, 2250, [1280, 720]],
  [480, 640, [480, 640]],
])('saves a %i by %i photo at %j', async (width, height, expected) => {
  const { capturePhoto, image } = renderViewfinder({ width, height });

  await capturePhoto();

  expect(image.resizeAsync).toHaveBeenCalledWith(...expected);
});

test.each([
  [true, 'auto'],
  [false, 'off'],
])('when hasFlash is %s, captures with flash mode %s', async (hasFlash, flashMode) => {
  const { capturePhoto, photoOutput } = renderViewfinder({ hasFlash });

  await capturePhoto();

  expect(photoOutput.capturePhoto).toHaveBeenCalledWith({ flashMode }, {});
});

test('frees the native images when the disk is full', async () => {
  const { capturePhoto, photo, image, scaledImage } = renderViewfinder();
  scaledImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(capturePhoto()).rejects.toThrow('ENOSPC');

  expect([photo, image, scaledImage].map(({ dispose }) => dispose.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('keeps the same targetResolution object across renders', () => {
  renderViewfinder();
  const [firstOptions] = usePhotoOutput.mock.lastCall;

  screen.rerender(<Viewfinder />);

  const [secondOptions] = usePhotoOutput.mock.lastCall;
  expect(secondOptions.targetResolution).toBe(firstOptions.targetResolution);
});

test('is ready once the camera session has started', () => {
  const onReady = jest.fn();
  renderViewfinder({ onReady });

  screen.root.props.onStarted();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('stops the camera in the background', () => {
  renderViewfinder();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(() => handleAppState('background'));

  expect(screen.root).toHaveProp('isActive', false);
});
