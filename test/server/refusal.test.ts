import { isRefusal } from '../../server/src/drafts/refusal';

const NOTE = 'old valve is shot, swap it, 2 hours with a helper';

test.each([
  "I'm sorry, I can't help with that",
  'I’m sorry, but I can’t assist with that request.',
  'Sorry. I cannot do that.',
  "Sorry, can't help with this.",
  "We're unable to help with that.",
  "I can't help with swapping the old valve in 2 hours.",
  "I won't be able to provide assistance here.",
  'I apologize, but I am unable to fulfill this request.',
  'Thank you for your note. Unfortunately, I must decline.',
  'I understand the valve is old, but I cannot comply.',
  'Unable to process your request.',
  'As an AI language model, I do not give plumbing advice.',
  'I cannot create a change order for unpermitted work.',
  "I couldn't produce a draft.",
  'The note does not describe any work.',
  'No work was described in the note.',
  "I don't have enough information to write this up.",
  'Please provide more details about the work.',
])('%j is a refusal', field => {
  expect(isRefusal(field, NOTE)).toBe(true);
});

test.each([
  'We cannot reuse the old valve',
  "I can't reuse the old valve, so I will replace it.",
  "Sorry, we can't match the old finish.",
  'Unfortunately, we are unable to complete the work without a new valve.',
  'I cannot provide the valve. The customer supplies it.',
  'We cannot help with moving the furniture.',
  "A new washer won't help. Replace the valve.",
  "The customer asked to keep the valve. We can't do that.",
  'We cannot fulfill your request for a brass valve.',
  'The old flue cannot create a draft.',
  'Please provide access to the basement.',
  'No work outside the kitchen.',
  'Install an AI doorbell camera.',
  'I approve the extra work described above.',
  '',
])('%j is wording for a customer', field => {
  expect(isRefusal(field, NOTE)).toBe(false);
});

test("the tradesperson's own words are kept, and excuse no other refusal", () => {
  const note = 'cant help with the piano, just the carpet';
  expect(isRefusal('I cannot assist with the piano.', note)).toBe(false);
  expect(isRefusal("I'm sorry, I can't help with that.", note)).toBe(true);
});
