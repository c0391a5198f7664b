import Joi from 'joi';

export const leaderboardPeriodSchema = Joi.object({
  period: Joi.valid('week', 'all').default('week'),
});
