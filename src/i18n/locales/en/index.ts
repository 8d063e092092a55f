import action from './action.json';
import app from './app.json';
import card from './card.json';
import chart from './chart.json';
import control from './control.json';
import custom from './custom.json';
import energy from './energy.json';
import entity from './entity.json';
import generated from './generated.json';
import list from './list.json';
import outcome from './outcome.json';
import picture from './picture.json';
import widget from './widget.json';

export const english = {
  action,
  app,
  card,
  chart,
  control,
  custom,
  energy,
  entity,
  generated,
  list,
  outcome,
  picture,
  widget,
};
