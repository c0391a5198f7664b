import { DataTypes } from 'sequelize';

export const SOFT_DELETE_OPTIONS = {
  timestamps: true,
  createdAt: false,
  updatedAt: false,
  paranoid: true,
};

/** An item is a report or a post: it has an author, and it can be flagged, hidden and deleted. */
export const MODEL_NAMES_BY_ITEM_KIND = {
  fare: 'FareReport',
  queue: 'QueueReport',
  incident: 'Incident',
  post: 'Post',
};

export const NEWEST_REPORT_FIRST = [
  ['observedAt', 'DESC'],
  ['sequenceNumber', 'DESC'],
];

export const AUTHOR_INCLUDE = { association: 'author', attributes: ['displayName', 'points'] };

// Sequelize mutates attribute definitions, so each model needs its own copy.
export function createUuidPrimaryKey() {
  return { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true };
}

export function createItemAttributes() {
  return {
    id: createUuidPrimaryKey(),
    // Insertion order. It is the paging cursor and orders reports that share a timestamp.
    sequenceNumber: { type: DataTypes.BIGINT, autoIncrement: true },
    userId: DataTypes.UUID,
    status: { type: DataTypes.TEXT, defaultValue: 'visible' },
    flagCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    createdAt: DataTypes.DATE,
  };
}
