import { findingsOf, rows } from './support';

const FAITHFUL = {
  'respells a number': `
    Move three outlets higher, 2 hours | Raise 3 outlets. Labor: two hours.
    two twenty amp circuits | Add two 20 A circuits.
    one twenty amp breaker | Add a 20-amp breaker.
    twenty four inch wafers | Install twenty 4-inch wafer lights.
    2 1/2 inch valves | Install two 1/2" valves.
    fifty feet of twelve two | Run 50' of 12/2 cable.
    four aught aluminum feeder | Run a 4/0 aluminum feeder.
    a two eight by six eight door | Hang a 2'8" x 6'8" door.
    a three oh door | Hang a 3'0" door.
    inch and a half trap | Fit a 1-1/2" trap.
    half an hour | Allow 30 minutes.
    hour and fifteen minutes | Allow 1 hour 15 minutes.
    took an hour forty five | The work took 1 hour and 45 minutes.
    half a dozen pickets | Replace six pickets.
    a dozen and a half anchors | Set 18 anchors.
    start at seven thirty done by noon | Work runs from 7:30 AM to 12:00 PM.
    on site 0700-1530 | On site from 7:00 a.m. to 3:30 p.m.
    there at half eight | Arrive at 8:30.
    pour on the first of june | Pour on June 1.
    inspection 14/3 | Inspection is on 14 March.
    call eight one one first | Call 811 before digging.
    two pounds of four ten a | Add 2 lb of R-410A.
    sister three two by tens | Sister three 2x10 joists.
    fifteen thirty seconds osb | Install 15/32" OSB.
    twelve hundred by six hundred tiles | Lay 1200 x 600 mm tiles.
    1 200 mm vanity | Fit a 1,200 mm vanity.
    1.200 mm vanity | Fit a 1200 mm vanity.
    hallway 4 doors 2 windows to paint | Paint 4 doors and 2 windows in the hallway.
    paint the door one or two coats | Paint the door with 1 or 2 coats.
    new circuit 50 amp and 3/4 conduit | Run a 50-amp circuit in 3/4-inch conduit.
    pour on 3/14/27 | Pour on March 14, 2027.
    joints sixteenth instead of eighth | Use 1/16-inch joints instead of 1/8-inch.
    closets, there's for of them | Paint 4 closets.
    gfci x4 | Install four GFCI outlets.
    4 x 20A breakers | Install four 20-amp breakers.
    add for outlets, about to hours | Add four outlets. About two hours.
    a to by for brace | Add a 2x4 brace.
    it was minus ten so heaters | Run heaters, as it was -10°C.
    it'll take all day | Allow a full day.
    gonna be a couple three hours | Allow 2 to 3 hours.
    one forty five pound bag | Use a 45 lb bag.
    two 45s and a 90 | Fit two 45-degree elbows and one 90-degree elbow.
    two forty fives and two nineties | Fit two 45° elbows and two 90° elbows.
    house is from the seventies | The house dates from the 1970s.
    furnace is a '98 | The furnace dates from 1998.
    eighty thousand btu | Install an 80k BTU furnace.`,
  'says what the note implied': `
    me and a helper 3 hours | Two workers for 3 hours.
    me and Luis 3 hours each | Two workers for 3 hours each.
    needs another coat | Apply one more coat.
    needs another coat | Apply a second coat.
    one glass shelf | Install a glass shelf.
    new wax ring | Install one new wax ring.
    double 2x10 header | Install a header of two 2x10s.
    both toilets | Replace the two toilets.
    2 sides of the gate | Paint both sides of the gate.
    sand 2 times | Sand twice.
    2 coats walls 2 coats ceiling | Apply two coats to the walls and ceiling.
    joists 16 oc | Set joists 16 inches on center.
    five yards of gravel | Place 5 cubic yards of gravel.
    4 hours, so yeah 4 hours | Allow four hours.`,
  'leaves out what was taken back': `
    three, no wait, four outlets | Add four outlets.
    three outlets no four | Add four outlets.
    3 outlets in the den, actually make it 5 | Add five outlets in the den.
    20 ft of pipe. sorry 25 | Run 25 feet of pipe.
    six hours well more like seven | Allow about seven hours.
    tuesday no wednesday at 9 | Work is on Wednesday at 9:00.
    half inch I mean three quarter copper | Run 3/4" copper.
    2x6 no 2x8 joists | Install 2x8 joists.
    eight sheets, hang on let me count, ten sheets | Hang ten sheets.
    450 feet sorry 540 square feet | Sand 540 square feet.
    two, no who am I kidding, three coats | Apply three coats.
    four or no five lights | Add five lights.`,
  'leaves out chatter and prices': `
    one sec, ok, the one by the door is dead, swap it | Replace the outlet by the door.
    first we pull the quarter round | Remove the shoe molding.
    at 14 Elm Street, gate code 4471, fix the latch | Repair the latch.
    call her on 555-0142 when the fan is in | Install the fan.
    she's asked me like ten times so add the dimmer | Add a dimmer.
    this is the second time he changed it, move the sink | Move the sink.
    he's a hundred percent on board, add the vent | Add the vent.
    nine times out of ten it's the flapper | Replace the flapper.
    add 12 outlets charge 900 | Add 12 outlets.
    paint 400 sq ft, 3 a square foot | Paint 400 square feet.
    new valve, her cell 5551234567 | Replace the valve.
    new valve, 2 hours at 95 | Replace the valve. Labor: 2 hours.
    new valve told her 85 pounds | Replace the valve.
    new valve, two hundred should cover it | Replace the valve.
    new valve 3.50 a foot for the pipe | Replace the valve and pipe.
    new valve, told him three to four hundred | Replace the valve.
    new valve, couple hundred bucks | Replace the valve.
    new valve, a buck and a quarter | Replace the valve.
    new valve, after hours is 189 plus the part | Replace the valve.
    new valve, rental is 385 weekly | Replace the valve.
    leaving the rental now, she wants a new valve in the laundry | Replace the laundry valve.
    forty minutes on hold, anyway new valve | Replace the valve.
    new valve, cost plus 15% | Replace the valve.`,
  'rewords a limit': `
    kitchen only | Work is limited to the kitchen.
    just the front gutters | Clean the front gutters only.
    no patching | Drywall repair is not included.
    no patch no paint | Wall repair and painting are excluded.
    she'll do the painting herself | Painting will be done by the homeowner.
    leave the old tank | The old tank will remain in place.
    don't touch the roses | The rose bushes will not be disturbed.
    everything but the closet | Paint all areas except the closet.
    front beds only, she'll do the back herself | Mulch the front beds only.
    no noisy work before 9am | No noisy work will take place before 9 AM.
    4 hours max | Labor will not exceed 4 hours.
    cap it at six hours | Work for up to six hours.
    three hours then we talk | Work for up to 3 hours, then review.
    keep it under 8 hours | Labor is limited to less than 8 hours.
    2 hr minimum | A minimum of two hours applies.
    min 18" deep | Bury at least 18 inches deep.
    not before 9am | Work will start at 9 a.m. or later.
    no noise after 5pm | Noisy work will end by 5 p.m.
    out by 3 at the latest | Finish no later than 3:00.
    no work until 10am | Work will not start before 10 a.m.
    can't start till 9 | Work will begin after 9:00.
    new steps as long as the town agrees | Build new steps once the town approves.
    tile the wall up to 48 inches | Tile the wall to 48 inches.
    2 coats so it lasts | Apply 2 coats for maximum durability.
    weekdays after 5pm, patch lobby | Patch the lobby Monday to Friday after 5 PM.
    replace the capacitor on the condenser, fan not spinning | Replace the condenser capacitor.
    swap element in the water heater, no hot water | Replace the element to restore hot water.
    new change order for the side yard, add a hose bib | Add a hose bib in the side yard.
    owner provided the faucet, install it | Install the faucet.
    the gas line stops at the kitchen so extend it | Extend the gas line.
    paint the hall, no trim, he wants to do that himself | Paint the hall. Trim is not included.
    latches go up to 54 inches | Raise the latches to 54 inches.
    fan only hums so new motor | Replace the fan motor.
    everything's fine except the trap, swap it | Replace the trap.
    swapped the valve, tested, no drips | Replaced and tested the valve.
    run it up to the second floor | Run it to the second floor.
    there's no shutoff and it's only 40 psi | Add a shutoff. Pressure is 40 psi.`,
  'uses words that only sound like money or law': `
    relief valve drips, door binds | Replace the pressure release valve and plane the binding door.
    flow is 2 gpm | The flow rate is 2 gallons per minute.
    charge with 3 lbs | Charge the system with 3 pounds of refrigerant.
    3 hinges a door, 12 total | Fit hinges, 3 per door, for a total of 12.
    10 bags of concrete 80 pounds each | Supply 10 bags of concrete, 80 pounds each.
    fell the pine | The wood will remain on the property.
    extra valve | I agree to pay for the time required.
    32 screws per sheet | Fasten with screws, 32 per sheet.
    pipe could burst | The pipe is liable to burst.
    no warranty on her faucet | The customer's faucet is not covered by warranty.
    told him it's on him if the tile cracks | We are not responsible for cracked tile.
    extra valve | I approve the additional work and its added cost.`,
};

describe.each(Object.entries(FAITHFUL))(
  'a draft passes when it %s',
  (_, table) => {
    test.each(rows(table))('%s → %s', (note, scope) => {
      expect(findingsOf(note, scope)).toEqual([]);
    });
  },
);

test('a numbered list and a number repeated in the title add nothing', () => {
  expect(
    findingsOf(
      '5 windows and 4 doors',
      '1. Case five (5) windows.\n2. Hang four doors.',
      { title: 'Trim 5 windows' },
    ),
  ).toEqual([]);
});
