/** Each line is a unit: its short name, then other ways that people write and say it. */
export const UNIT_SPELLINGS = {
  length: `
in+|inch+|incher+|"|''
ft|foot|feet|footer+|lf|lft, ^', linear|lineal|lin|ln|running foot|feet|ft
yd+|yard+
mi|mile+
mm|millimeter+
mil+|mill
cm|centimeter+
m|meter+|mtr+|lm, linear|lineal|lin|running m|meter+
km+|kilometer+`,
  area: `
sq ft, sf|sqft|ft2|ft², sq|square foot|feet|ft, feet|ft squared
sq in, sq|square inch+|in
sq yd, sy|sqyd|yd2|yd², sq|square yard+|yd+
m²|sqm|m2, sq|square m|meter+, m|meters squared|sq
mm²|mm2, sq|square mm|millimeter+
square+|sq+, roofing square+
acre+
ha|hectare+
km²|km2`,
  volume: `
gal+|gallon+
qt+|quart+
pint+
L|liter+|ltr+
mL|milliliter+
cu ft, cf|cuft|ft3|ft³, cu|cubic foot|feet|ft
cu yd, cy|yd3|yd³, cu|cubic yard+|yd+
m³|m3|cube+, cu|cubic m|meter+
bd ft, bf|bdft, board|bd foot|feet|ft`,
  weight: `
lb+|pound+|pounder, ^#
oz|ounce+
ton+|tonne+|tonner|t
kg+|kilo+|kilogram+
g|gram+`,
  time: `
sec+|seconds
min+|minute+
hr+|hour+|h|manhours|mh+|mhrs, man|labor|crew|person|work|working|worker hour+|hr+
day+|workday+, business|working|work|calendar day+
night+
week+|wk+
month+|mo+
year+|yr+`,
  rating: `
A|amp+|ampere+
mA|milliamp+
V|volt+
W|watt+
kW|kilowatt+
kWh, kilowatt hour+
VA
kV
kVA
hp|horse|horsepower, horse power
BTU+|btuh
µF|uf|μf|mfd|microfarad+|mike, micro farad+
ohm+|ω
K|kelvin
lumen+
psi|psig, pounds per square inch, pounds|lbs of? pressure
bar
kPa
MPa
gpm, gallon+|gal per|/|a minute
gph, gallon+|gal per|/|an hour
gpd, gallon+|gal per|/|a day
gpf, gallon+|gal per|/|a flush
L/min|lpm, liters|l per|/|a min*
L/s|lps, liters|l per|/|a second|s
ppm, part+ per million
rpm
Hz
dB
TB
GB
cfm, cubic feet per minute
mph, mile+ per|an hour
gauge|ga|gage|awg
grit
penny
SEER
micron+
%|percent|pct, per cent
°|degree+|deg
°F|f|fahrenheit|℉, °|degree+|deg f|fahr*
°C|c|celsius|centigrade|℃, °|degree+|deg c|cels*|centig*`,
  pack: `
bag+|sack+
box+|carton+|cases
bucket+|pail+|tubs
bundle+|bdl+
roll+
sheet+|shts
pair+|pr+
tube+
pallet+|skid+
load+|truckload+`,
  layer: `
coat+|cts
course+|row+`,
};
