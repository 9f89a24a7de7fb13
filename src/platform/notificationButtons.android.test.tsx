import { system } from '@/test/fakes/fakeAudioApi';
import { GIG_RECORDS } from '@/test/fixtures/songs';
import { startOnDevice } from '@/test/helpers/launchOnDevice';

it.each([
  ['KEYCODE_MEDIA_NEXT', 'Blues en mi', 87],
  ['KEYCODE_MEDIA_PREVIOUS', 'Funk du jeudi', 88],
  ['KEYCODE_MEDIA_PAUSE', undefined, 127],
])(
  'after a notification button sends %s, has the title %s',
  async (_name, expectedTitle, keyCode) => {
    const { playFor } = await startOnDevice('simple', GIG_RECORDS);

    system.events.emit('onNotificationButton', { keyCode });
    await playFor(0);

    expect(system.notification?.title).toBe(expectedTitle);
  },
);
