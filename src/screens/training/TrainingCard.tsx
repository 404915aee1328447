export function TrainingCard(): null {
  return null;
}
