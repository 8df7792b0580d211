import { restartProcess } from './process';

/** Walks the plain tree, since a query after every step would take an eighth of a test's time. */
function shownMaps(node) {
  if (Array.isArray(node)) return node.flatMap(shownMaps);
  if (!node?.props || node.props['aria-hidden']) return [];
  return node.props.testID === 'map' ? [node] : shownMaps(node.children);
}

/** Launches the real routes, and returns a user who works them by their accessible names. */
export async function launchApp(initialUrl = '/') {
  restartProcess();
  const library = require('expo-router/testing-library');
  const { act, fireEvent } = library;
  // Mounting renews all of the router's state but this, where the last launch may have left a step.
  require('expo-router/build/global-state/routingQueue').routingQueue.queue = [];
  const { phone } = globalThis;
  const now = phone.launch === 1 ? Date.parse('2027-01-06T09:30:00+01:00') : Date.now();
  globalThis.closeApp = library.renderRouter('./app', { initialUrl }).unmount;
  // Rendering installs a new fake clock.
  jest.advanceTimersByTime(0);
  jest.setSystemTime(now);

  const last = (name) => library.screen.getAllByLabelText(name).at(-1);

  const user = {
    taps: 0,
    fireEvent,
    get screen() {
      return library.screen;
    },

    /** Lets time pass, and lays out any map that has appeared. */
    async wait(ms = 30, action = () => {}) {
      await act(async () => void action());
      await act(() => jest.advanceTimersByTimeAsync(ms));
      for (let round = 0; round < 3; round++) {
        for (const map of shownMaps(user.screen.toJSON()))
          act(() => void map.props.onLayout({ nativeEvent: { layout: phone.mapSize } }));
        await act(() => jest.advanceTimersByTimeAsync(10));
      }
    },

    does: (action) => user.wait(30, action),

    async tap(...names) {
      for (const name of names) {
        // A control that undoes something rests for a moment, which a person's aim outlasts.
        const control = last(name);
        const isResting = control.props.accessibilityState?.disabled;
        if (isResting) await user.wait(require('@/components/ui/useRest').REST_MS);
        fireEvent.press(isResting ? last(name) : control);
        user.taps++;
        await user.wait();
      }
    },

    /** Two taps 180 ms apart. The second lands on whatever has taken the first one's place. */
    async doubleTap(name, successor = name) {
      await user.tap(name);
      await user.wait(90);
      await user.does(() => fireEvent.press(last(successor)));
    },

    async fill(fields) {
      for (const [name, text] of Object.entries(fields)) {
        fireEvent.changeText(last(name), text);
        await user.wait();
      }
    },

    field: last,
    sees: (...texts) => texts.forEach((text) => user.screen.getAllByText(text)),
    misses: (text) => expect(user.screen.queryAllByText(text)).toHaveLength(0),
    count: (name) => user.screen.queryAllByLabelText(name).length,

    /** Android answers from a dialog; iOS spins a wheel, then takes "Done". */
    async pick(name, moment) {
      await user.tap(name);
      await user.does(() =>
        user.screen.getByTestId('picker').props.onValueChange({}, new Date(moment)),
      );
      if (user.count('Done')) await user.tap('Done');
    },

    standAt: (...fix) => user.does(() => phone.sensors.fix(...fix)),
    point: (...heading) => user.wait(500, () => phone.sensors.heading(...heading)),
    systemBack: () => user.does(() => require('expo-router').router.back()),

    async leaveAndReturn(awayMs = 1000) {
      await user.wait(awayMs, () => phone.setAppState('background'));
      await user.does(() => phone.setAppState('active'));
    },

    async toBearingStep(coordinates = '46.948000, 7.447400', azimuth = '90') {
      await user.tap('Bearing capture');
      await user.fill({ Coordinates: coordinates });
      await user.tap('Next');
      await user.fill({ Azimuth: azimuth });
    },

    async save(subject) {
      await user.fill({ 'Species or subject': subject });
      await user.tap('Save');
    },

    async saveBearing(subject, { coordinates, azimuth, distance = '1000' } = {}) {
      await user.toBearingStep(coordinates, azimuth);
      await user.fill({ Distance: distance });
      await user.tap('Next', 'Continue to form');
      await user.save(subject);
    },

    async startQuick() {
      await user.standAt(46.95, 7.45);
      await user.tap('Quick capture');
    },
  };
  await user.wait();
  return user;
}
