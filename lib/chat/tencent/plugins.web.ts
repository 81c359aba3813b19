// In a browser the SDK watches the network by itself.
export const plugins = {};
