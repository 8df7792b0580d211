import path from 'node:path';

import { PHOTO, VIDEO } from './media';

async function bearingSteps(user, look) {
  await user.point(57.3);
  await user.open();
  await user.sees('true');
  await look('capture');
  await user.tab('Observations');
  await user.sees('No observations yet');
  await look('empty');
  await user.tab('Capture');

  await user.tap('Bearing capture');
  await user.sees('46.948000, 7.447400');
  await look('observer');
  await user.fill({ Coordinates: '7.4474, 46.948' });
  await look('observer-ambiguous');
  await user.tap('GPS', 'Pin on map');
  await look('observer-pin');
  await user.tap('GPS', 'Next');
  await user.point(57.3, 60);
  await user.sees('The phone is tilted');
  await look('bearing-live');
  await user.tap('Next');
  await user.sees('Check the azimuth first.');
  await look('bearing-missing');
  await user.point(57.3);
  await user.tap('Lock', '300 m');
  await look('bearing-locked');
  await user.tap('Method: Estimate');
  await look('methods');
  await user.tap('On the map');
  await look('map-distance');
  await user.tap('Back');
  await user.fill({ Azimuth: '58' });
  await user.tap(/^Good to/);
  await look('azimuth-error');
  await user.tap('Hand compass', 'Magnetic', 'Method: Estimate', 'Measured', 'Line of sight');
  await user.fill({ Distance: '400', 'Angle up or down': '30' });
  await look('bearing-measured');
  await user.tap('True', 'Method: Measured', 'Estimate');
  await user.fill({ Distance: '' });
  await user.tap('Keep for later');
  await user.sees('1 open');
  await look('capture-open');
  await user.tap('1 open');
  await look('open-list');
  await user.tap(/^Unnamed, /);
  await look('open-actions');
  await user.tap('Add a bearing');
  await look('add-bearing');
  await user.standAt(46.947, 7.4489);
  await user.sees(/^You are \d+ m south-east/);
  await user.fill({ Azimuth: '120' });
  await user.tap('Next');
  await look('result-no-crossing');
  await user.standAt(46.9465, 7.4495);
  await user.tap('Correct bearing 2');
  await user.page.waitForTimeout(500);
  await user.fill({ Azimuth: '20' });
  await user.sees('Where was this azimuth taken?');
  await look('taken-where');
  await user.tap('Taken here');
  await user.sees(/^Target \d+ m out/);
  await look('cross-bearing');
  await user.standAt(46.948, 7.4474);
  await user.tap('Next');
  await look('result');
  await user.tap('Adjust uncertainty');
  await look('uncertainty');
  await user.tap('Close');
  await look('result-lower');
  await user.tap('Continue to form');
}

async function formAndDetail(user, look) {
  const today = await user.field('Date').inputValue();
  await user.fill({ Count: '0', Date: '2999-01-01' });
  await user.tap('Save');
  await user.sees('Name the species or subject.');
  await look('form-errors');
  await user.fill({
    'Species or subject': 'Peregrine Falcon',
    Count: '2',
    Date: today,
    Behaviour: 'Feeding young',
    Notes: 'Ledge below the larch.',
  });
  await look('form');
  await user.attach('Pick from gallery', PHOTO);
  await user.attach('Pick from gallery', VIDEO);
  await user.tap('Record audio');
  await user.control('Stop recording').scrollIntoViewIfNeeded();
  await user.sees(/^Recording 0:(?!00)/);
  await look('form-recording');
  await user.tap('Stop recording');
  await user.control('Pick from gallery').scrollIntoViewIfNeeded();
  await look('form-media');
  await user.tap('Cancel');
  await look('discard');
  await user.tap('Keep editing');
  await user.save();
  await look('detail');
  await user.control('Delete').scrollIntoViewIfNeeded();
  await look('detail-lower');
  await user.tap('Delete');
  await look('delete');
  await user.tap('Cancel', 'Photo 1');
  await look('photo');
  await user.tap('Close', /^Video 2/);
  await look('video');
  await user.tap('Close', /^Audio 3/);
  await look('audio');
  await user.tap('Close', 'Find again');
  await user.sees(/true, north-east$/);
  await look('find');
  await user.tap('Back', 'Export this record');
  await user.createZip();
  await look('export');
  await user.tap('Back', 'Back');
}

async function logbook(user, look) {
  await user.saveBearing('Mäusebussard', { azimuth: '310', distance: '450' });
  await user.tap('Back');
  await user.standAt(46.9452, 7.4461);
  await user.saveQuick('Kestrel');
  await user.tap('Back');
  await user.tab('Observations');
  await user.sees('Kestrel');
  await look('list');
  await user.tap('Select', 'Select all');
  await user.sees('3 selected');
  await look('list-select');
  await user.tap('Stop selecting', 'Dates');
  await look('dates');
  await user.tap('Close');
  await user.fill({ Search: 'dodo' });
  await user.sees('No matches');
  await look('no-matches');
  await user.tab('Map');
  await user.tap('Mäusebussard');
  await user.sees('Mäusebussard');
  await look('map');
  await user.tab('Statistics');
  await user.sees('Top subjects');
  await look('statistics');
  await user.tab('Capture');
  await user.tap('Settings', 'Manual');
  await look('settings');
  await user.attach(
    'Restore from ZIP',
    path.join(__dirname, '../src/tests/fixtures/release-0.1.0.zip'),
  );
  await user.sees('Already here');
  await look('restore');
  await user.tap('Back');
  await user.tap('Delete all data', 'Continue');
  await look('delete-all');
  await user.tap('Cancel', 'Auto', 'Back');
}

async function troubles(user, look) {
  await user.standAt(46.9452, 7.4461, 80);
  await user.sees('Weak GPS fix: ± 80 m');
  await user.tap('Quick capture');
  await user.fill({ 'Species or subject': 'Wren' });
  await look('quick-weak-fix');
  await user.open();
  await user.tap(/^Wren, /);
  await look('resume');
  await user.tap('Resume');
  await user.save();
  await look('detail-quick');

  await user.open('/map');
  await user.page.context().setOffline(true);
  await user.sees('Map offline');
  await look('map-offline');
  await user.tap('2 observations');
  await look('same-spot');
  await user.page.context().setOffline(false);

  await user.page.context().clearPermissions();
  await user.open();
  await user.sees('Location permission denied');
  await look('denied');
  await user.tap('Bearing capture', 'Next');
  await look('observer-denied');
  await user.open('/observation/gone');
  await user.sees('This observation does not exist');
  await look('not-found');
}

/** Walks through every screen, sheet and warning, and calls `onScreen` with the name of each. */
export async function tour(user, onScreen) {
  async function look(name) {
    // Sheets fade in, and the dial settles.
    await user.page.waitForTimeout(500);
    await onScreen(name);
  }
  for (const part of [bearingSteps, formAndDetail, logbook, troubles]) await part(user, look);
}
