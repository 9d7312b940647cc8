export interface DemoPayment {
  note: string;
  amountMinor: number;
  /** Days from the day of seeding. A payment in the future is scheduled, and any other is paid. */
  dayOffset: number;
}

export interface DemoItem {
  kind: 'task' | 'material';
  title: string;
  budgetMinor: number;
  actualMinor?: number;
  quantity?: number;
  unitPriceMinor?: number;
  status?: 'in_progress' | 'done';
  notes?: string;
  supplier?: string;
  /** Days from the day of seeding, so that the demo always has overdue and upcoming items. */
  dueDayOffset?: number;
  reminderOffsetMin?: number;
  checklist?: { text: string; done: boolean }[];
  payments?: DemoPayment[];
  quotes?: { supplier: string; amountMinor: number; phone: string; note: string }[];
}

export interface DemoProject {
  name: string;
  startDayOffset?: number;
  items: DemoItem[];
}

export interface DemoHome {
  name: string;
  projects: DemoProject[];
}

const kitchen: DemoProject = {
  name: 'Kitchen',
  items: [
    {
      kind: 'task',
      title: 'Demolition',
      budgetMinor: 250_000,
      actualMinor: 230_000,
      status: 'done',
      payments: [{ note: 'Paid in full', amountMinor: 230_000, dayOffset: -12 }],
    },
    {
      kind: 'task',
      title: 'Electrical rough-in',
      budgetMinor: 320_000,
      actualMinor: 385_000,
      status: 'in_progress',
      dueDayOffset: 7,
      reminderOffsetMin: 1_440,
      checklist: [
        { text: 'Mark outlet positions', done: true },
        { text: 'Run the oven circuit', done: true },
        { text: 'Wire under-cabinet lights', done: false },
        { text: 'Book the inspection', done: false },
      ],
      supplier: 'Bright Electric',
      payments: [
        { note: 'Deposit', amountMinor: 150_000, dayOffset: -4 },
        { note: 'Balance', amountMinor: 235_000, dayOffset: 14 },
      ],
    },
    {
      kind: 'material',
      title: 'Shaker cabinets',
      budgetMinor: 1_100_000,
      actualMinor: 1_164_000,
      dueDayOffset: -2,
      supplier: 'Oakline Cabinets',
      payments: [{ note: 'Deposit', amountMinor: 582_000, dayOffset: -30 }],
    },
    { kind: 'material', title: 'Backsplash tile', budgetMinor: 15_000, quantity: 4, unitPriceMinor: 2_550 },
    {
      kind: 'task',
      title: 'Install countertops',
      budgetMinor: 480_000,
      dueDayOffset: 32,
      notes: 'The fitter measures once the cabinets are in.',
      quotes: [
        {
          supplier: 'Northside Stone',
          amountMinor: 465_000,
          phone: '(202) 555-0142',
          note: 'Quartz. Sink cut-out is extra.',
        },
        {
          supplier: 'Granite Works',
          amountMinor: 510_000,
          phone: '(202) 555-0177',
          note: 'Quartz, with the sink cut-out.',
        },
      ],
    },
  ],
};

const bathroom: DemoProject = {
  name: 'Bathroom',
  items: [
    {
      kind: 'task',
      title: 'Plumbing',
      budgetMinor: 450_000,
      actualMinor: 490_000,
      status: 'done',
      payments: [{ note: 'Paid in full', amountMinor: 490_000, dayOffset: -45 }],
    },
    {
      kind: 'task',
      title: 'Tile the shower',
      budgetMinor: 350_000,
      actualMinor: 358_000,
      status: 'done',
      payments: [{ note: 'Paid in full', amountMinor: 358_000, dayOffset: -24 }],
    },
    {
      kind: 'material',
      title: 'Vanity',
      budgetMinor: 140_000,
      actualMinor: 150_000,
      supplier: 'Oakline Cabinets',
    },
  ],
};

const hallway: DemoProject = {
  name: 'Hallway',
  startDayOffset: 52,
  items: [{ kind: 'task', title: 'Refinish the floor', budgetMinor: 180_000 }],
};

const deck: DemoProject = {
  name: 'Deck',
  items: [
    {
      kind: 'task',
      title: 'Sand and stain',
      budgetMinor: 50_000,
      actualMinor: 65_000,
      status: 'in_progress',
    },
  ],
};

export const DEMO_HOMES: DemoHome[] = [
  { name: 'Main house', projects: [kitchen, bathroom, hallway] },
  { name: 'Lake cabin', projects: [deck] },
];
