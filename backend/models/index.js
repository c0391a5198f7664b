import { defineAuthSecret } from './auth-secret.model.js';
import { defineBlock } from './block.model.js';
import { defineCommuteAlert } from './commute-alert.model.js';
import { defineDeletedPost } from './deleted-post.model.js';
import { defineDeparture } from './departure.model.js';
import { defineFareChange } from './fare-change.model.js';
import { defineFareReport } from './fare-report.model.js';
import { defineFlag } from './flag.model.js';
import { defineIncident } from './incident.model.js';
import { defineIncidentConfirmation } from './incident-confirmation.model.js';
import { defineLike } from './like.model.js';
import { definePhoto } from './photo.model.js';
import { definePointEvent } from './point-event.model.js';
import { definePost } from './post.model.js';
import { defineQueueReport } from './queue-report.model.js';
import { defineRailLine } from './rail-line.model.js';
import { defineRoute } from './route.model.js';
import { defineRouteSuggestion } from './route-suggestion.model.js';
import { defineSession } from './session.model.js';
import { defineSignInCode } from './sign-in-code.model.js';
import { defineStation } from './station.model.js';
import { defineSuspension } from './suspension.model.js';
import { defineUser } from './user.model.js';

function associateModels(models) {
  const {
    Block,
    FareReport,
    Incident,
    Photo,
    Post,
    QueueReport,
    RouteSuggestion,
    Suspension,
    User,
  } = models;

  for (const model of [FareReport, QueueReport, Incident, Post, RouteSuggestion]) {
    model.belongsTo(User, { as: 'author', foreignKey: 'userId' });
  }
  Block.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
  Suspension.belongsTo(User, { as: 'author', foreignKey: 'authSubject', targetKey: 'authSubject' });
  Photo.hasOne(Post, { as: 'post', foreignKey: 'photoKey' });
}

export function defineModels(sequelize) {
  const models = {
    AuthSecret: defineAuthSecret(sequelize),
    Block: defineBlock(sequelize),
    CommuteAlert: defineCommuteAlert(sequelize),
    DeletedPost: defineDeletedPost(sequelize),
    Departure: defineDeparture(sequelize),
    FareChange: defineFareChange(sequelize),
    FareReport: defineFareReport(sequelize),
    Flag: defineFlag(sequelize),
    Incident: defineIncident(sequelize),
    IncidentConfirmation: defineIncidentConfirmation(sequelize),
    Like: defineLike(sequelize),
    Photo: definePhoto(sequelize),
    PointEvent: definePointEvent(sequelize),
    Post: definePost(sequelize),
    QueueReport: defineQueueReport(sequelize),
    RailLine: defineRailLine(sequelize),
    Route: defineRoute(sequelize),
    RouteSuggestion: defineRouteSuggestion(sequelize),
    Session: defineSession(sequelize),
    SignInCode: defineSignInCode(sequelize),
    Station: defineStation(sequelize),
    Suspension: defineSuspension(sequelize),
    User: defineUser(sequelize),
  };
  associateModels(models);
  return models;
}
