import { LONDON } from '@fernlark/dev/testing/factories';
import {
  advanceTime,
  getHeading,
  launchApp,
  pressButton,
  pressButtonTwice,
  setAppState,
  triggerEvent,
} from '@fernlark/dev/testing/launchApp';
import { readStoredFinds } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.fn(),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
      return <View testID="camera" {...props} />;
    },
  };
});
jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const refreshPermission = jest.fn();

async function openCamera({ granted = true } = {}): Promise<void> {
  jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), refreshPermission.mockClear()]);
  await launchApp(phone);
  await pressButton('Photo');
  await pressButton('Camera');
}

function emitCameraEvent(eventName: 'cameraReady' | 'mountError'): Promise<void> {
  return triggerEvent(() => fireEvent(screen.getByTestId('camera'), eventName));
}

test('a refused camera is explained, with a link to the system settings', async () => {
  await openCamera({ granted: false });

  expect(getHeading('Fernlark needs the camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});

test('checks the permission again on return from the system settings', async () => {
  await openCamera({ granted: false });
  await setAppState('active');

  expect(refreshPermission).toHaveBeenCalledTimes(1);
});

test('shows the centring frame', async () => {
  await openCamera();

  expect(screen.getByTestId('centring-frame')).toBeOnTheScreen();
});

test('the shutter is disabled until the camera is ready', async () => {
  await openCamera();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('the zoom buttons count from a minimum of zero', async () => {
  await openCamera();
  await pressButton('Zoom out');
  await pressButton('Zoom in');

  expect(screen.getByTestId('camera')).toHaveProp('zoom', 0.1);
});

test('a camera that fails to start can be retried', async () => {
  await openCamera();
  await emitCameraEvent('mountError');
  expect(getHeading('The camera couldn’t start')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

describe('with the camera ready', () => {
  beforeEach(async () => {
    await openCamera();
    await emitCameraEvent('cameraReady');
  });

  test('a photo is identified and saved at the current position, without a question', async () => {
    await pressButton('Take photo');
    await advanceTime(1000);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Dog, Photo/ })).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toMatchObject([{ lat: LONDON.latitude }]);
  });

  test('a double tap on the shutter makes one find', async () => {
    await pressButtonTwice('Take photo');

    expect(await readStoredFinds(phone)).toHaveLength(1);
  });

  test('a photo after a walk with the phone locked has the new position', async () => {
    await setAppState('background');
    phone.locationProvider.getCurrentPosition.mockResolvedValue({ latitude: 52, longitude: 1 });
    await setAppState('active');
    await pressButton('Take photo');

    expect(await readStoredFinds(phone)).toMatchObject([{ lat: 52, lng: 1 }]);
  });
});
