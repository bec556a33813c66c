export type ParcelStatus = 'received' | 'scheduled' | 'started' | 'completed';
