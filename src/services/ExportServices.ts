export type ExportServices = object;
