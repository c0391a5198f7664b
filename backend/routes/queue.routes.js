import { Router } from 'express';
import { getQueues } from '../controllers/queue.controller.js';

export const router = Router();

router.get('/', getQueues);
