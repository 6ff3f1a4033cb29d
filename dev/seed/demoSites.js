const DEMO_TIME_ZONE = 'America/Chicago';

const DEMO_SITES = {
  fulton: {
    name: 'Fulton Market Lofts',
    addressText: '1040 W Fulton Market, Chicago, IL',
    lat: 41.8868,
    lng: -87.6537,
    radiusM: 150,
    closingTime: '18:00',
  },
  bronzeville: {
    name: 'Bronzeville Clinic',
    addressText: '420 E Pershing Rd, Chicago, IL',
    lat: 41.8239,
    lng: -87.6163,
    radiusM: 200,
    closingTime: '17:30',
  },
  pilsen: {
    name: 'Pilsen Equipment Depot',
    addressText: '2250 S Loomis St, Chicago, IL',
    lat: 41.8511,
    lng: -87.6611,
    radiusM: 250,
    closingTime: '21:00',
  },
};

const defineLock = (site, name, serial, battery, photoScene = null) => ({
  site,
  name,
  serial,
  battery,
  photoScene,
});

// A lock with a photo scene requires a photo at unlock.
const DEMO_LOCKS = {
  mainGate: defineLock('fulton', 'Main gate', 'YK-204817', 86),
  toolContainer: defineLock('fulton', 'Tool container', 'YK-204833', 72, 'container'),
  electricalRoom: defineLock('fulton', 'Electrical room', 'YK-204860', 94),
  deliveryGate: defineLock('bronzeville', 'Delivery gate', 'YK-311052', 64, 'gate'),
  officeTrailer: defineLock('bronzeville', 'Office trailer', 'YK-311078', 18),
  depotGate: defineLock('pilsen', 'Depot gate', 'YK-158406', 79),
  fuelCage: defineLock('pilsen', 'Fuel cage', 'YK-158421', 57),
  scaffoldShed: defineLock('pilsen', 'Scaffold shed', 'YK-158449', 91),
};

const UNPAIRED_SERIALS = ['YK-402115', 'YK-402138', 'YK-402164'];

const SIMULATED_SERIALS = [
  ...Object.values(DEMO_LOCKS).map(lock => lock.serial),
  ...UNPAIRED_SERIALS,
];

const METERS_PER_DEGREE_LATITUDE = 111_200;

/** An accurate fix `distanceM` north of the center of `site`. */
const getPositionNearSite = (site, distanceM = 30) => ({
  lat: Number((site.lat + distanceM / METERS_PER_DEGREE_LATITUDE).toFixed(5)),
  lng: site.lng,
  accuracyM: 10,
});

export { DEMO_LOCKS, DEMO_SITES, DEMO_TIME_ZONE, getPositionNearSite, SIMULATED_SERIALS };
