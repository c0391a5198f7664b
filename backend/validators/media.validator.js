import Joi from 'joi';

export const photoSizeSchema = Joi.object({ size: Joi.valid('full', 'thumbnail').default('full') });
