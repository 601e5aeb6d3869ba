import { pressControl } from './controls';

export async function completeOnboarding(page, diets = []) {
  await page.goto('/');
  for (const diet of diets) await pressControl(page, diet, 'checkbox');
  await pressControl(page, 'Continue');
}
