import path from 'node:path';

export const PHOTO = path.join(__dirname, '../assets/icon.png');

/** Walks through every screen, sheet and warning, and calls `look` at each. */
export async function tour(user, look) {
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
  await user.point(57.3);
  await user.tap('Lock', '300 m');
  await look('bearing-locked');
  await user.tap('Estimate');
  await look('methods');
  await user.tap('On the map');
  await look('map-distance');
  await user.tap('Back');
  await user.fill({ Azimuth: '58' });
  await user.tap('Magnetic', 'On the map', 'Measured', 'Line of sight');
  await user.fill({ Distance: '400', 'Angle up or down': '30' });
  await look('bearing-measured');
  await user.tap('True', 'Measured', 'Cross bearing');
  await look('cross-observer');
  await user.fill({ Coordinates: '46.946500, 7.449500' });
  await user.tap('Next');
  await user.fill({ Azimuth: '20' });
  await user.sees(/^The rays cross at \d+°:/);
  await look('cross-bearing');
  await user.tap('Next');
  await look('result');
  await user.tap('Adjust uncertainty');
  await look('uncertainty');
  await user.tap('Close', 'Continue to form');
  await user.fill({
    'Species or subject': 'Peregrine Falcon',
    Count: '2',
    Behaviour: 'Feeding young',
    Notes: 'Ledge below the larch.',
  });
  await look('form');
  await user.attach('Pick from gallery', PHOTO);
  await user.control('Remove Photo 1').scrollIntoViewIfNeeded();
  await look('form-media');
  await user.tap('Cancel');
  await look('discard');
  await user.tap('Keep editing');
  await user.save();
  await look('detail');
  await user.control('Delete').scrollIntoViewIfNeeded();
  await look('detail-lower');
  await user.tap('Find again');
  await user.sees(/true, north-east$/);
  await look('find');
  await user.tap('Back', 'Export this record');
  await look('export');
  await user.tap('Back', 'Back');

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
}
