// A fictional producer in Manchester. The phone numbers are in the range that Ofcom reserves for fiction.

export const COMPANY_NAME = 'Northgate Concrete';

export const PLANTS = [
  {
    plant: { name: 'North Plant', address: '2 Quarry Lane, Manchester', lat: 53.5103, lng: -2.2268, geofence_m: 250 },
    trucks: [
      { plate: 'MX-201', capacity: '8', driverName: 'Lee Barker' },
      // The test driver's truck.
      { plate: 'MX-204', capacity: '8', driverName: 'Tom Walsh' },
      { plate: 'MX-207', capacity: '10', driverName: 'Imran Shah' },
      { plate: 'MX-210', capacity: '10', driverName: 'Chloe Dunn' },
      { plate: 'MX-212', capacity: '8', driverName: 'Pavel Novak' },
      { plate: 'MX-215', capacity: '6', driverName: 'Grace Mensah' },
    ],
  },
  {
    plant: { name: 'South Plant', address: '40 Canal Way, Stockport', lat: 53.4151, lng: -2.1793, geofence_m: 250 },
    trucks: [
      { plate: 'MX-301', capacity: '8', driverName: 'Owen Price' },
      { plate: 'MX-305', capacity: '8', driverName: 'Nadia Aziz' },
    ],
  },
];

export const MIX_DESIGNS = [
  { code: 'C20/25', target_strength_mpa: '20', slump_mm: 80, max_aggregate_mm: 20 },
  { code: 'C25/30', target_strength_mpa: '25', slump_mm: 100, max_aggregate_mm: 20 },
  { code: 'C30/37', target_strength_mpa: '30', slump_mm: 120, max_aggregate_mm: 20 },
  { code: 'C40/50', target_strength_mpa: '40', slump_mm: 160, max_aggregate_mm: 14, discharge_limit_minutes: 75 },
];

/** The first is the test customer's account. */
export const CUSTOMERS = [
  {
    customer: {
      name: 'Harbor Builders',
      tax_id: 'GB 204 1177 52',
      phone: '0161 496 0110',
      email: 'office@harborbuilders.test',
    },
    sites: [
      {
        name: 'Harbor Tower',
        address: '14 Quay Road',
        lat: 53.4706,
        lng: -2.2962,
        instructions: 'Gate B. Reverse to the pump.',
        contact_name: 'Sam Whitfield',
      },
      {
        name: 'Depot Yard',
        address: '7 Sidings Close',
        lat: 53.4829,
        lng: -2.1869,
        instructions: 'Wash out behind the cabins.',
        contact_name: 'Jo Carter',
      },
    ],
  },
  {
    customer: {
      name: 'Pennine Civils',
      tax_id: 'GB 318 4402 09',
      phone: '0161 496 0224',
      email: 'orders@penninecivils.test',
    },
    sites: [
      {
        name: 'Mill Bridge',
        address: 'Riverside Way',
        lat: 53.5335,
        lng: -2.3019,
        instructions: 'Single lane. Wait for the banksman.',
        contact_name: 'Ravi Patel',
      },
      {
        name: 'Airport Link Road',
        address: 'Compound 3, Styal Road',
        lat: 53.3702,
        lng: -2.2412,
        instructions: 'Sign in at the gatehouse.',
        contact_name: 'Fiona Reid',
      },
    ],
  },
  {
    customer: {
      name: 'Elm Construction',
      tax_id: 'GB 427 9016 33',
      phone: '0161 496 0371',
      email: 'site@elmconstruction.test',
    },
    sites: [
      {
        name: 'Elm School',
        address: '88 Elm Grove',
        lat: 53.5412,
        lng: -2.1745,
        instructions: 'Use the rear entrance; children cross at the front.',
        contact_name: 'Helen Moss',
      },
    ],
  },
  {
    customer: {
      name: 'Oakfield Homes',
      tax_id: 'GB 550 2381 74',
      phone: '0161 496 0458',
      email: 'build@oakfieldhomes.test',
    },
    sites: [
      {
        name: 'Oak Lane',
        address: 'Plots 4 to 9, Oak Lane',
        lat: 53.4498,
        lng: -2.2104,
        instructions: 'Soft verge on the left.',
        contact_name: 'Mick Doyle',
      },
    ],
  },
];
