import type { Point } from '@/lib/base/geometry/pose';

import { loadedPicture } from './support/camera';
import { centreOf } from './support/fingers';
import { storedFiles } from './support/storedData';
import { BRIDGES, expect, test } from './support/test';

const TOPIC = '/camera/image_raw/compressed';

for (const bridge of BRIDGES) {
  test.describe(`on the ${bridge} bridge`, () => {
    test('the camera is live while driving, and Capture keeps its bytes', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, simulator } = await startRobot({ bridge });
      await app.connect(port);
      expect(simulator.log.frames).toEqual([]);
      await app.open('camera');
      const picture = await loadedPicture(app.get('camera-frame'));
      await expect(app.get('frame-rate')).toHaveText(/^([1-9]|10)(\.\d)? fps$/);

      const before = await picture.getAttribute('src');
      await app.pushStick(1);
      await expect.poll(() => simulator.velocity().linear).toBeCloseTo(0.2);
      await expect(picture).not.toHaveAttribute('src', before!);
      await app.fingers.up();

      await app.tap('capture');
      await expect(app.get('toast')).toHaveText('Photo saved');
      const [saved] = await storedFiles(page, 'photos');
      expect(simulator.log.frames.some(({ bytes }) => saved!.equals(bytes))).toBe(true);
      await expect.poll(async () => (await storedFiles(page, 'thumbnails')).length).toBe(1);
    });

    test('a silent topic is named, and the switcher leads back', async ({ app, startRobot }) => {
      await app.connect((await startRobot({ bridge })).port);
      await app.open('camera');
      await loadedPicture(app.get('camera-frame'));
      await app.tap('camera-topic');
      await app.tap('camera-topic-other');
      await app.fill({ topic: 'rear/compressed ' });
      await app.tap('save');
      await expect(app.get('camera-notice')).toHaveText('No image on /rear/compressed');
      await expect(app.get('camera-frame')).toBeHidden();
      await expect(app.get('capture')).toBeDisabled();

      await app.tap('camera-topic');
      await app.tap(app.get('camera-topic-option').filter({ hasText: TOPIC }));
      await loadedPicture(app.get('camera-frame'));
      await expect(app.get('camera-notice')).toBeHidden();
    });

    test('the small view drags clear of the controls, and opens Camera', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, simulator } = await startRobot({ bridge });
      await app.connect(port);
      await app.open('camera');
      await app.tap('tool-pip');
      const pip = app.get('camera-pip');
      await loadedPicture(pip);

      const dragTo = async (point: Point) => app.fingers.drag(await centreOf(pip), point);
      await dragTo({ x: 420, y: 180 });
      await expect.poll(async () => Math.round((await centreOf(pip)).x)).toBe(420);
      for (const control of ['joystick', 'tool-camera', 'stop']) {
        await dragTo(await centreOf(app.get(control)));
        await app.get(control).tap({ trial: true });
      }
      await expect(page).toHaveURL(/control/);
      expect(simulator.log.velocities).toEqual([]);

      await app.tap(pip);
      await expect(app.get('capture')).toBeVisible();
      await app.tap('to-control');
      await expect(pip).toBeVisible();
      const bytesInASecond = async () => {
        const { bytes } = simulator.traffic(TOPIC);
        await page.waitForTimeout(1000);
        return simulator.traffic(TOPIC).bytes - bytes;
      };
      await expect.poll(bytesInASecond).toBeGreaterThan(0);
      await app.tap('tool-camera');
      await expect(pip).toBeHidden();
      await expect.poll(bytesInASecond).toBe(0);
    });
  });
}

test('a picture that stops is dimmed and dated, then reported missing', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot();
  await app.connect(port);
  await app.open('camera');
  await loadedPicture(app.get('camera-frame'));
  const notices = await app.watchText('camera-notice');
  simulator.setFault('stopped-camera');
  await expect.poll(notices).toContainEqual(expect.stringMatching(/^Image is \d s old$/));
  await expect(app.get('camera-notice')).toHaveText(`No image on ${TOPIC}`);
});

test('L13: a raw image topic is not subscribed, and the right one is named', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ faults: ['raw-image'] });
  await app.connect(port);
  await app.open('camera');
  await expect(app.get('camera-notice')).toContainText(`Use ${TOPIC}/compressed`);
  await expect(app.get('camera-frame')).toBeHidden();
  expect(simulator.log.frames).toEqual([]);
});
