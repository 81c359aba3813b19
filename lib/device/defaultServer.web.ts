export const defaultServer: string = window.location.origin;
export const canChooseServer: boolean = false;
