export function feel(): void {}
