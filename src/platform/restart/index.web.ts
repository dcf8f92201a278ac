export const restart = async (): Promise<void> => location.replace('/');
