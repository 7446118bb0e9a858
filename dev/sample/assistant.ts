import type { SampleContext } from './sample-context';

const QUESTIONS = [
  ['admin', 'How do I add an item from a website?'],
  ['admin', 'How much does Rachel owe?'],
  ['admin', 'How is the penthouse going?'],
  ['secondMember', 'איך מבקשים יום חופש?'],
  ['secondMember', 'אילו הזמנות מתעכבות?'],
  ['hebrewClient', 'כמה נשאר לי לשלם?'],
  ['hebrewClient', 'מה מחכה לאישור שלי?'],
] as const;

export async function seedAssistant({ users }: SampleContext): Promise<void> {
  for (const [role, question] of QUESTIONS) {
    await users[role].callEndpoint('askAssistant', { question });
  }
}
