import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createDevicePhotoPicker } from './devicePhotoPicker';

const ORIGINAL_URI = 'file:///cache/ImagePicker/original.heic';
const JPEG_URI = 'file:///cache/ImageManipulator/resized.jpg';
const PICKER_RESULT = { canceled: false, assets: [{ uri: ORIGINAL_URI }] };
const ENCODED_BYTES = Uint8Array.of(2);

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    exists: mockFiles.has(uri),
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = createDevicePhotoPicker();

function mockManipulator() {
  mockFiles.clear();
  mockFiles.set(ORIGINAL_URI, Uint8Array.of(1));
  const saveAsync = jest.fn(async () => {
    mockFiles.set(JPEG_URI, ENCODED_BYTES);
    return { uri: JPEG_URI, width: 1536, height: 2048 };
  });
  const image = { saveAsync, release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('picking', () => {
  it.each([
    ['camera', ImagePicker.launchCameraAsync],
    ['library', ImagePicker.launchImageLibraryAsync],
  ])('returns the URIs from the %s', async (source, launchPicker) => {
    launchPicker.mockResolvedValueOnce(PICKER_RESULT);

    expect(await picker.pickImages(source)).toEqual([ORIGINAL_URI]);
  });

  it('returns no URI on cancellation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await picker.pickImages('camera')).toEqual([]);
  });

  it.each([true, false])('reports a camera permission of %s', async (granted) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await picker.requestCameraPermission()).toBe(granted);
  });

  it.each([
    [28, Platform.OS === 'ios'],
    [29, true],
  ])('on system version %i reports camera support as %s', (version, isSupported) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createDevicePhotoPicker().isCameraSupported).toBe(isSupported);
  });
});

describe('recovering', () => {
  it.each([
    [PICKER_RESULT, [ORIGINAL_URI]],
    [null, []],
  ])('maps the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result);

    expect(await picker.recoverImages()).toEqual(expectedUris);
  });

  it('rejects on a pending error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_PICK', message: '' });

    await expect(picker.recoverImages()).rejects.toThrow('ERR_PICK');
  });
});

describe('encoding', () => {
  it('returns the re-encoded file and not the original', async () => {
    mockManipulator();

    expect(await picker.encodeImage(ORIGINAL_URI)).toEqual({
      bytes: ENCODED_BYTES,
      width: 1536,
      height: 2048,
    });
  });

  it('requests a JPEG within 2,048 px', async () => {
    const { image } = mockManipulator();

    await picker.encodeImage(ORIGINAL_URI);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(ORIGINAL_URI, {
      maxWidth: 2048,
      maxHeight: 2048,
    });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('deletes both temporary files', async () => {
    mockManipulator();

    await picker.encodeImage(ORIGINAL_URI);

    expect(mockFiles.size).toBe(0);
  });

  it('releases the bitmaps and the original when saving fails', async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('Write failed'));

    await expect(picker.encodeImage(ORIGINAL_URI)).rejects.toThrow('Write failed');
    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
    expect(mockFiles.size).toBe(0);
  });
});
