import { FEMININE_CLUBS, type Phrasebook } from "./phrasebook";

const wordings: Phrasebook["wordings"] = {
  preview: {
    titles: `{club} - {other}: previa, bajas y claves del partido
      {coach} pide intensidad {to club} ante {the other}
      {the club} se encomienda a {surname} para recibir {to other}
      Tres duelos que decidirán el {club} - {other}
      Examen exigente para {the other} en casa {of club}`,
    leads: `{the club} recibe {to other} {competition} con {player} como principal amenaza.
      {the other} visita {to club} {competition} con la misión de frenar a {player}.
      {coach} apura sus dudas antes de que {the club} se mida {to other} {competition}.`,
    followUps: `"Los respetamos, pero jugamos en casa", dijo el técnico.
      La batalla del centro del campo marcará el ritmo.
      Se espera un lleno en las gradas.`,
  },
  lineups: {
    titles: `{surname}, titular en {the club} ante {the other}
      Alineaciones confirmadas: {the club} sale con un {formation} contra {the other}
      {coach} apuesta por {surname} en el once {of club} frente {to other}`,
    leads: `{player} está en el once {of club} para el partido contra {the other} {competition}.
      {coach} dispone un {formation} en {the club} ante {the other}, con {player} en ataque.`,
    followUps: `Los dos equipos ya calientan sobre el césped.
      Falta menos de una hora para el inicio.`,
  },
  opener: {
    titles: `{surname} adelanta {to club} ante {the other}
      En directo: {the club} golpea primero contra {the other}
      Gol de {surname} y {the club} ya gana {to other}`,
    leads: `{player} abrió el marcador para {the club} ante {the other} en el minuto {minute}.
      {the club} se adelantó contra {the other} {competition} con un gol de {player}.`,
    followUps: `Fue la primera ocasión clara del partido.
      {coach} lo celebró con rabia en la banda.`,
  },
  win: {
    titles: `{surname} da la victoria {to club} ante {the other}
      {the club} se impone {to other} por {score}
      {surname} marca la diferencia y {the club} tumba {to other}
      Triunfo de oficio {of club} frente {to other}
      {the other} se estrella contra {the club}
      {the club} no falla ante {the other}`,
    leads: `{player} marcó en el minuto {minute} y {the club} venció {score} {to other} {competition}.
      {the club} ganó {score} {to other}, con un gol decisivo de {player}.
      Un tanto de {player} encarriló el {score} {of club} contra {the other} {competition}.`,
    followUps: `El equipo de {coach} defendió la ventaja sin apuros.
      {the other} apretó al final, pero le faltó el último pase.
      Fue una victoria de paciencia más que de brillo.`,
  },
  rout: {
    titles: `{the club} golea {to other} por {score}
      Festival {of club} ante {the other}
      {the club} pasa por encima {of other}
      {surname} lidera la goleada {of club} {to other}`,
    leads: `{the club} arrolló {score} {to other} {competition}, con {player} entre los goleadores.
      {the other} no tuvo respuesta y cayó {score} ante {the club} de {player}.`,
    followUps: `{coach} habló del mejor partido de la temporada.
      La diferencia pudo ser aún mayor.
      El duelo quedó resuelto mucho antes del final.`,
  },
  lateWin: {
    titles: `{surname} da un triunfo agónico {to club} ante {the other}
      {the club} tumba {to other} sobre la bocina
      Final de infarto: {the club} deja sin premio {to other}
      {surname}, héroe {of club} en el último suspiro`,
    leads: `{player} marcó en los últimos minutos el {score} {of club} ante {the other} {competition}.
      {the other} rozaba el empate cuando {player} firmó el {score} para {the club}.`,
    followUps: `Todo el banquillo saltó al campo a celebrarlo.
      "Este equipo nunca deja de creer", afirmó {coach}.`,
  },
  comeback: {
    titles: `{the club} remonta y vence {score} {to other}
      {surname} culmina la remontada {of club} ante {the other}
      {the other} deja escapar su ventaja frente {to club}
      {the club} tira de carácter para superar {to other}`,
    leads: `{the club} remontó para ganar {score} {to other} {competition}, con el gol decisivo de {player}.
      {the other} golpeó primero, pero {player} dio la vuelta al partido para {the club} en el minuto {minute}.`,
    followUps: `{coach} elogió la calma de sus jugadores.
      El partido ya no volvió a cambiar de dueño.`,
  },
  brace: {
    titles: `Doblete de {surname} en la victoria {of club} ante {the other}
      {surname} marca dos veces y {the club} supera {to other}
      {the other} no puede con {surname}
      {club} {score} {other}: exhibición de {surname}`,
    leads: `{player} marcó dos goles en el {score} {of club} contra {the other} {competition}.
      Un doblete de {player} llevó {to club} a ganar {score} {to other}.`,
    followUps: `El {position} se marchó ovacionado.
      "Hace que parezca fácil", resumió {coach}.`,
  },
  draw: {
    titles: `{surname} salva un punto para {the club} ante {the other}
      {the club} y {the other} se reparten los puntos
      {the club} neutraliza {to other}: {score}
      Tablas entre {the club} y {the other} con gol de {surname}
      {the other} no cierra el partido y {the club} empata`,
    leads: `{player} igualó en el minuto {minute} y {the club} empató {score} con {the other} {competition}.
      {the other} no supo conservar su ventaja y {player} puso el {score} para {the club}.`,
    followUps: `Ambos tuvieron ocasiones para ganar.
      {coach} consideró justo el resultado.`,
  },
  goalless: {
    titles: `{the club} no pasa del empate sin goles ante {the other}
      {the club} y {the other} se quedan a cero
      {the other} resiste en casa {of club}`,
    leads: `{the club} y {the other} se anularon en un 0-0 {competition}.
      {player} tuvo la mejor ocasión {of club}, pero {the other} aguantó el empate sin goles.`,
    followUps: `Hubo muy pocas llegadas claras.
      {coach} reconoció que faltaron ideas.`,
  },
  praise: {
    titles: `{coach} se rinde a {surname} tras el triunfo {of club}
      El uno a uno {of club}: {surname}, el mejor ante {the other}
      "Nos da algo distinto": el técnico {of club} elogia a {surname}
      {surname} avisa: "Lo mejor {of club} está por llegar"`,
    leads: `{coach}, entrenador {of club}, destacó a {player} después del {score} ante {the other}.
      {player} fue el mejor {of club} en la victoria sobre {the other} {competition}.`,
    followUps: `"Nadie entrena más que él, y se nota", dijo el técnico.
      El {position} asegura que el equipo acaba de empezar.`,
  },
  inquest: {
    titles: `{coach} exige una reacción tras la derrota {of club} ante {the other}
      ¿Qué le pasó {to club} contra {the other}?
      {surname} da la cara tras el tropiezo {of club}: "No estuvimos a la altura"`,
    leads: `{the club} busca explicaciones tras caer {score} ante {the other} {competition}.
      {player} admitió que {the club} estuvo lejos de su nivel en el {score} frente {to other}.`,
    followUps: `{coach} medita cambios para el próximo partido.
      La plantilla tuvo una sesión extra de vídeo.`,
  },
  injury: {
    titles: `{the club} pierde a {surname} durante {weeks} semanas por lesión
      Alarma en {the club}: se lesiona {surname}
      {surname}, baja en {the club} por una lesión en {ailment}
      Parte médico {of club}: {surname} estará {weeks} semanas fuera`,
    leads: `{player}, {position} {of club}, estará unas {weeks} semanas de baja por una lesión en {ailment}.
      Las pruebas confirman que {player} se lesionó en {ailment} en el entrenamiento {of club}.`,
    followUps: `No tendrá que pasar por el quirófano.
      {coach} no quiere forzar los plazos.`,
  },
  renewal: {
    titles: `{surname} renueva con {the club} hasta {year}
      {the club} blinda a {surname} con una renovación
      "Esta es mi casa": {surname} amplía su contrato con {the club}`,
    leads: `{player} ha renovado su contrato con {the club} hasta {year}.
      {the club} anunció la renovación del {position} {player}, que seguirá hasta {year}.`,
    followUps: `{coach} lo considera una pieza básica.
      "Nunca pensé en estar en otro sitio", declaró.`,
  },
  analysis: {
    titles: `Análisis: así mueve {surname} {to club}
      El ajuste táctico que explica la nueva presión {of club}
      Por qué {coach} construye {the club} alrededor de {surname}
      Un día dentro {of club}: "Los detalles lo deciden todo"`,
    leads: `{coach} ha dado más libertad a {player} en {the club} y los rivales no logran seguirlo.
      {the club} recupera el balón más arriba y {player} suele ser el primero en recibirlo.`,
    followUps: `Repasamos las claves del cambio.
      Queda por ver si funciona ante los mejores.`,
  },
  prospect: {
    titles: `Así es {player}, la joya de la que todos hablan en {the club}
      {surname} llama a la puerta del primer equipo {of club}
      {coach} pide paciencia con {surname}, la promesa {of club}`,
    leads: `{player} ya entrena con el primer equipo {of club} y no desentona.
      En {the club} creen que {player} es su mejor {position} en años.`,
    followUps: `"Su momento llegará pronto", aseguró {coach}.
      Sus compañeros destacan su calma ante el gol.`,
  },
  interest: {
    titles: `{the other} se interesa por el fichaje de {player}
      {the other} quiere fichar a {player}
      {player}, objetivo {of other}
      {the other} sigue de cerca a {player}, {position} {of club}`,
    leads: `{the other} quiere fichar a {player}, {position} {of club}, valorado en {fee} millones de euros.
      {the other} tiene interés en el fichaje de {player}, jugador {of club}.`,
    followUps: `Sus ojeadores lo han visto varias veces esta temporada.
      Es uno de los tres nombres de la lista.`,
  },
  talks: {
    titles: `{the other} negocia el fichaje de {player}
      {the other} abre negociaciones con {the club} por {player}
      {player} negocia su traspaso {to other}
      {the other} acelera las conversaciones por {player}`,
    leads: `{the other} negocia con {the club} el traspaso de {player}.
      {the other} mantiene conversaciones para fichar a {player}, {of club}, por unos {fee} millones de euros.`,
    followUps: `La forma de pago todavía separa a los clubes.
      El {position} ve con buenos ojos el cambio.`,
  },
  bid: {
    titles: `{the other} ofrece {fee} millones por {player}
      {the other} presenta una oferta por {player}
      {the club} recibe una oferta {of other} por {player}
      Oferta {of other} para fichar a {player}`,
    leads: `{the other} ha presentado una oferta de {fee} millones de euros para fichar a {player}, {of club}.
      {the other} ofrece {fee} millones de euros {to club} por el traspaso de {player}.`,
    followUps: `La respuesta llegará en los próximos días.
      La propuesta incluye variables por partidos jugados.`,
  },
  agreed: {
    titles: `{the other} alcanza un acuerdo para fichar a {player}
      {player} pasará reconocimiento médico con {the other}
      Acuerdo {of other} con {the club} por {player}
      Acuerdo total: {player} jugará en {the other}`,
    leads: `{the other} ha llegado a un acuerdo con {the club} para fichar a {player} por {fee} millones de euros.
      {player} jugará en {the other} tras el acuerdo de traspaso con {the club} por {fee} millones de euros.`,
    followUps: `La revisión médica está prevista para esta semana.
      Solo falta la firma.`,
  },
  official: {
    titles: `Oficial: {the other} ficha a {player}
      {player} ya es nuevo jugador {of other}
      {the other} anuncia el fichaje de {player}
      Oficial: {player} deja {the club} y ficha por {the other}`,
    leads: `{the other} ha hecho oficial el fichaje de {player}, procedente {of club}, por {fee} millones de euros.
      {player} ha fichado por {the other}, que paga {fee} millones de euros {to club}.`,
    followUps: `"Tengo muchas ganas de empezar", dijo el {position}.
      Mañana entrenará con sus nuevos compañeros.`,
  },
  denied: {
    titles: `{the other} descarta el fichaje de {player}
      {the other} desmiente que vaya a fichar a {player}
      Se rompe el fichaje de {player} por {the other}
      {the other} renuncia a fichar a {player}`,
    leads: `{the other} ha descartado el fichaje de {player}, {position} {of club}.
      {the other} no fichará a {player}, que seguirá en {the club}.`,
    followUps: `El precio resultó demasiado alto.
      La prioridad pasa a ser otra posición.`,
  },
};

const MASCULINE = { the: "el", of: "del", to: "al" };
const FEMININE = { the: "la", of: "de la", to: "a la" };

export const SPANISH: Phrasebook = {
  language: "es",
  markets: ["Spain", "Argentina"],
  wordings,
  competitions: {
    2: "en la Champions",
    3: "en la Europa League",
    11: "en la Copa Sudamericana",
    531: "en la Supercopa de Europa",
    39: "en la Premier League",
    140: "en LaLiga",
    135: "en la Serie A",
    61: "en la Ligue 1",
    78: "en la Bundesliga",
    128: "en la Liga Profesional",
  },
  otherLeague: "en la liga",
  ailments: {
    Hamstring: "el muslo",
    Knee: "la rodilla",
    Ankle: "el tobillo",
    Calf: "el gemelo",
    Groin: "el aductor",
    Shoulder: "el hombro",
  },
  positions: {
    Goalkeeper: "portero",
    Defender: "defensa",
    Midfielder: "centrocampista",
    Attacker: "delantero",
  },
  notice:
    "Datos de demostración. Este medio, su noticia y las personas que aparecen son inventados.",
  inflect: (preposition, name) =>
    `${(FEMININE_CLUBS.test(name) ? FEMININE : MASCULINE)[preposition]} ${name}`,
};
