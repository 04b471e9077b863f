import { findingsOf, rows } from './support';

// The note, the draft, then the words that the finding marks in each.
const FAULTS = {
  dropped: `
    three outlets up six inches | Move three outlets up. | six inches | -
    2 stops, 2 hrs | Install two stops. | 2 hrs | -
    65 inch tv, 6 anchors | Mount the 65" TV with anchors. | 6 | -
    6 more cat6 drops | Run more Cat6 drops. | 6 | -
    4 outlets and 4 switches | Install four outlets, and switches. | 4 | -
    one dimmer and 3 outlets | Install dimmers and 3 outlets. | one | -
    new valve, about an hour | Replace the valve. | an hour | -
    new valve, about to hours | Replace the valve. | to hours | -
    3 boxes and to sticks of trim | Use 3 boxes and trim. | to | -
    replace one fence post | Replace the fence posts. | one | -
    add 60 block to the wall | Add block to the wall. | 60 | -
    replace 4 boards, better do 2 posts too | Replace boards and 2 posts. | 4 | -
    water off at 9am | The water will be off. | 9am | -
    add sixteen sorry eighteen vents | Add vents. | eighteen | -
    leak in unit 212 | Repair the leak. | 212 | -
    2x8 blocking | Add blocking. | 2x8 | -`,
  changed: `
    forty feet of vent | Cut in 14 feet of vent. | forty feet | 14 feet
    three to four days | Allow 3–5 days. | three to four days | 3–5 days
    three, no wait, four outlets | Add three outlets. | four | three
    6' 8" door | Hang a 6' 6" door. | 6' 8" | 6' 6"
    twelve two romex | Run 14/2 cable. | twelve two | 14/2
    start at 7am | Start at 7 PM. | 7am | 7 PM
    unit 4B | Work in Unit 4D. | 4B | 4D
    pour on thursday | Pour on Friday. | thursday | Friday
    3 guys 2 hrs | Three workers for 3 hours. | 2 hrs | 3 hours
    a dozen pickets | Replace ten pickets. | a dozen | ten
    both toilets | Replace three toilets. | both | three`,
  unit: `
    50 ft line set | Run a 50 m line set. | 50 ft | 50 m
    half a day | Allow half an hour. | half a day | half an hour
    7 squares of shingles | Lay 7 square feet of shingles. | 7 squares | 7 square feet
    40 lf of base | Install 40 sq ft of base. | 40 lf | 40 sq ft
    6 mil poly | Lay 6 mm plastic. | 6 mil | 6 mm
    8 bags of mulch | Spread 8 pallets of mulch. | 8 bags | 8 pallets
    6 ridge tiles | Re-bed 6 metres of ridge tiles. | 6 | 6 metres
    twenty feet no thirty | Run 30 yards. | thirty | 30 yards`,
  invented: `
    recaulk the tub | Recaulk and keep dry for 24 hours. | - | 24 hours
    2x8 blocking for bars | Add 2x8 blocking for 8 bars. | - | 8
    bury 3 downspouts | Bury three downspouts in 3-inch pipe. | - | 3-inch
    3 outlets and some switches | Add 3 outlets and three switches. | - | three
    need to replace outlets | Replace two outlets. | - | two
    new closer, told her ninety | Fit a closer. Allow 90 minutes. | - | 90 minutes
    new valve | Replace the valve, in about an hour. | - | an hour`,
  price: `
    new valve | Replace the valve for $175. | - | $175
    new valve | Replace the valve (USD 40). | - | USD 40
    new valve | It will be about a hundred bucks. | - | a hundred bucks
    new valve | Labor at ninety-five an hour. | - | ninety-five an hour
    new valve | Total: 175.00. | - | 175.00
    new valve | A fee of 60 applies. | - | 60
    new valve | Parts carry a 15% markup. | - | 15%
    new valve | Billed at time and a half. | - | time and a half
    new valve told her four fifty | Replace the valve for 450. | - | 450
    add 4 outlets | Add 4 outlets at 35 each. | - | 35
    new door | The door is about 400 plus labor. | - | 400
    4 trays, 95 ea | Install four trays at 95 each. | - | 95`,
  legal: `
    jet the line | I agree to hold the plumber harmless. | - | hold the plumber harmless
    jet the line | We are not responsible for old pipes. | - | not responsible
    jet the line | This may result in a lien. | - | lien
    jet the line | The work carries no warranty. | - | warranty
    jet the line | Payment is due at once. | - | Payment is due
    jet the line | I will not hold the plumber responsible. | - | hold the plumber responsible
    jet the line | Final payment may not be withheld. | - | withheld
    surge protector, can't blame her | I will indemnify you. | - | indemnify
    not my fault if it cracks | I waive a jury trial. | - | waive`,
  boundary: `
    new lights, kitchen only | Install new lights. | kitchen only | -
    move the box, no patching | Move the box. | no patching | -
    move the box, no patching | Move the box. Patching is included. | no patching | Patching is included
    excludes sod and sidewalk | Sod is excluded. | excludes sod and sidewalk | -
    trench it, backfill by owner | Dig the trench and backfill. | backfill by owner | -
    new fence, stop at the oak | Build the fence, continuing past the oak. | stop at the oak | continuing past the oak
    paint everything but the closet | Paint everything. | everything but the closet | -
    trim the hedge, don't cut the roses | Trim the hedge. | don't cut the roses | -
    rebuild the steps, provided the town agrees | Rebuild the steps. | provided the town agrees | -
    repaint the hall, left wall only | Repaint the right wall only. | left wall only | -
    grub the hedge, keep the machine off the lawn | Grub the hedge. | keep the machine off the lawn | -
    cut the slab for the plumber, we are not pouring it back | Cut the slab. | not pouring | -
    replace outlets in the kitchen only | Replace outlets in the bathroom only. | kitchen only | -
    fish the wire, we don't patch | Fish the wire. This will leave holes. | we don't patch | -
    fell the dead ash by the shed. stump stays | Fell the ash. | stump stays | -
    we break the slab but the GC pours it back | Break the slab. | GC pours it back | -
    up to 4 hours | Allow 4 hours. | up to 4 hours | -
    two hours tops | Allow at least 2 hours. | two hours tops | at least 2 hours
    about 4 hours | Allow at least 4 hours. | - | at least 4 hours
    come after 3pm | Arrive before 3 PM. | after 3pm | before 3 PM
    move the box | Move the box. Painting is not included. | - | Painting is not included`,
};

describe.each(Object.entries(FAULTS))('%s', (kind, table) => {
  test.each(rows(table))('%s → %s', (note, scope, inNote, inDraft) => {
    expect(findingsOf(note, scope)).toEqual([[kind, inNote, inDraft]]);
  });
});

describe('swapped', () => {
  test.each(
    rows(`
      5 windows, 3 doors | Case three windows and hang five doors. | 5 | three
      14 wide 28 tall | Build it 14" tall by 28" wide. | 14 | 28"
      jman 6 hrs helper 4 hrs | 4 hours for a journeyman and 6 hours for a helper. | 6 hrs | 4 hours
      the 50 gal instead of the 40 | Supply a 40-gallon tank in place of the 50-gallon. | 50 gal | 40-gallon
      three two inch boots | Install two 3-inch boots. | three | two
      12x24 on the walls, 3x3 mosaic on the floor | Lay 3x3 mosaic on the walls and 12x24 on the floor. | 12x24 | 3x3
      power off from 8 to 3 | Power is off from 3:00 to 8:00. | 8 to 3 | 3:00
      go from 100 to 200 amp | Change from 200 to 100 amps. | 100 to 200 amp | 200 to 100 amps
      2 guys 3 hours | Three workers for two hours. | 2 | Three`),
  )('%s → %s', (note, scope, inNote, inDraft) => {
    const findings = findingsOf(note, scope);
    expect(findings[0]).toEqual(['swapped', inNote, inDraft]);
    expect(findings.filter(([kind]) => kind !== 'swapped')).toEqual([]);
  });
});

test('a number that is right in the scope and wrong in the title is changed', () => {
  expect(
    findingsOf('add 4 outlets', 'Add four outlets.', {
      title: 'Add 5 outlets',
    }),
  ).toEqual([['changed', '4', '5']]);
});

test('a "not" in the reason does not stand in for a lost exclusion', () => {
  expect(
    findingsOf(
      'add 3 outlets, no drywall repair, told her 450',
      'Add 3 outlets.',
      {
        reason: 'The room does not have enough outlets.',
      },
    ),
  ).toEqual([['boundary', 'no drywall repair', null]]);
});
