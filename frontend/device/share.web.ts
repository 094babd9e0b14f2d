export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
