import type { Wording } from "./wording";

export const spanish: Wording = {
  articles: ["el", "la", "los", "las", "un", "una", "su", "sus", "lo"],
  cues: {
    signs: [
      /fich(a|an|ó)( a| al)?|ha fichado( a)?|contrat(a|ó)( a| al)?|incorpor(a|ó)( a)?/,
      /firma a|se hace con|compr(a|ó) a|se refuerza con|presenta a|paga/,
    ],
    joins: [
      /(ficha|fichó|firma|firmó|ha firmado|ha fichado) (por|con)|(?<!(de|a|sin) )firma(?! (\S+ )?(gol|doblete|triplete|actuación|victoria|partido))/,
      /se (marcha|va|incorpora|une)( cedido| traspasado)? al?/,
      /(llega|regresa|vuelve|recala)( cedido| libre)? (al?|en)(?= <t)|(llega|regresa|vuelve) (cedido|libre)( al?)?/,
      /(cedido|traspasado|vendido)( con opción de compra)? al?|tras fichar por/,
    ],
    sells: [/(vende|vendió|cede|cedió|traspasa|traspasó|libera)( a)?|da salida|hace caja/],
    leaves: [
      /(deja|dejó|abandona)(?= (al? )?<[tn])|se marcha|se va|dice adiós|adiós|se despide(?! del vestuario)|rescinde|cambia(?= <team> por)/,
    ],
    announces: [/anunci(a|an|ó|ado)|confirm(a|ó|ado)/],
    official: [/(hace|hizo|ha hecho|es) oficial|(?<!(oferta|propuesta) )oficial(mente|iza|izó)?/],
    newcomer: [
      /(ya es |es )?nuevo (jugador|refuerzo|fichaje|futbolista|delantero|portero)/,
      /ya es( jugador)?|(primer|segundo|tercer|cuarto|quinto) (fichaje|refuerzo)/,
      /presenta(do|ción)|(anunciado|oficializado) (por|como)/,
    ],
    agreed: [
      /(principio de )?acuerdo( total| cerrado| verbal)?|cierra|cerr(ado|ada|ó)|pact\S*/,
      /acuerdan?|acord\S*|ata|atado|da sí|acept(a|ó)|arregl\S*/,
    ],
    imminent: [
      /inminente|al caer|(jugará|pagará|fichará|firmará|será|llegará|saldrá|marchará|irá|reforzará|llevará)/,
      /será nuevo jugador|firma (hoy|mañana)|para firmar|rumbo a|a falta de/,
      /cuestión de horas/,
    ],
    medical: [/(revisión|reconocimiento|pruebas?) médic\S*|revisión|ya está en|viaja\S*|aterriza/],
    close: [
      /(a paso|cerca|a punto|próximo)( del?| a)?( (acuerdo|cerrar|fichar|firmar))?|ultima/,
      /encarril\S*|avanz\S*|se acerca( mucho)?( al?)?|acuerdo (muy )?cercano|aceler\S*|desencalla|flecos/,
      /recta final/,
    ],
    talks: [
      /negoci(a|an|ar|ando|ación|aciones)|conversaciones|contactos?|reún\S*|reunión|charlas/,
      /tratativas|conversan?|(habla|hablan|trata)(?= con <team>)/,
    ],
    bid: [/oferta|ofert(ó|ará)|ofrec(?!ido)\S*|ofertón|propuesta|propone|puja|sobre mesa/],
    rejects: [/rechaz\S*|desoye|dice no|negativa/],
    wants: [
      /quieren?|inter(és|esad\S*)|se interesa|busca\S*|objetivo|sonde\S*|explora|estudia/,
      /sigue( de cerca)? a|piensa en|se fija en|pregunta por|(va|van|lanza) a? ?por|pretend\S*|tante\S*/,
      /pone (ojo|ojos)|prioridad|prioritario|prepara (\S+ )?oferta|vuelve a carga|insiste/,
      /sueñ\S*|aprieta|vigila|pole|apunta a/,
      /atento|pendiente de|tras pasos de|detrás de|ofensiva|obsesionado|apuesta por|lanza a por/,
    ],
    wanted: [
      /interesa( al?)?|gusta|suena|en (mira|agenda|radar|órbita)|candidato|rumor\S*/,
      /vinculad\S*|opción/,
      /vinculan|relacionado con|ofrecido( al?)?|short-list/,
    ],
    stalls: [/complic\S*|atasca|estanca|frena|enfría|aleja|peligra|tensa/],
    denies: [
      /desmient\S*|desmentid\S*|nieg\S*|negó|descart\S*|se (cae|cayó|rompen?|escapa|retira)/,
      /frustrad\S*|fracas\S*|rot[oa]s?|(rompe|abandona|suspende)n? (negociaci\S*|conversaciones)/,
      /no (está interesado|fichará|jugará|irá|saldrá|llegará|se irá|se va|se vende|se mueve|está en venta|hay acuerdo|hay oferta|habrá)/,
      /no fichaje|intransferible|inviable|deja escapar|no supera|renuncia al?|escapa|desist\S*|cierra puerta|(abandona|deja) (puja|carrera|pelea)/,
    ],
    stays: [/se qued\S*|quedarse|seguirá|continuará|continuidad|se aferra/, /seguir en|retener/],
    renews: [/renu?[eo]v\S*|amplía|blinda/],
    toSign: [
      /fich(ar|arlo)( a)?|fichaje del?|contrata(r|ción)( a| de)?|incorpora(r|ción)( a| de)?/,
      /(llegada|compra|regreso|vinculación) de|hacerse con|llevarse|cerrar/,
    ],
    toJoin: [
      /(fichar|firmar|fichaje) (por|con)/,
      /(llegada|regreso|traspaso|cesión|salida|venta|marcha|irse|pase) al?|jugar en|destino/,
    ],
    toLeave: [
      /sali(r|da|das)|venta|vend(er\S*|a)|traspasar|dejar|marcharse|rescisión|marcha(?= del? )/,
      /perder|desvincula\S*|ingresar\S*|deshacerse/,
    ],
    needs: [/refuerzos?|refor?zar|refuerce|plan b/],
    future: [/futuro/],
    unnamedClubs: [/(varios|otros?) (club(es)?|equipos?)|pretendientes|rivales|ofertas/],
    move: [/fichajes?|traspaso|operación|pase|mercado/],
    asks: [/pide|precio|exige|tasa\S*|cuesta/, /tasación|exigencias/],
    loan: [/cesión|cedid[oa]|(a )?préstamo/],
    free: [
      /(llega|llegará|agente|jugador|queda|sale|marcha) libre|gratis|cost[eo] cero|carta de libertad/,
    ],
    permanent: [/definitiv\S*|en propiedad|traspasado/],
    clause: [/cláusula|opción de (re)?compra|variables/],
    wages: [/salari\S*|sueldo|al año|por temporada|crédito|diferencia/],
    not: [/no|ni|sin|nunca/],
    maybe: [/podría|puede|posible|si|\S+[aei]ría|se plantea/],
    from: [/procedente del?|proveniente del?|desde/],
    former: [/ex|exjugador|excul\S*|canterano|formado en/],
    rival: [/rival|también|compet\S*|adelanta|pese a|por encima/],
    replaces: [/sustitu\S*|recambio|reemplaz\S*|sucesor|alternativa|relevo|tras/],
    position: [
      /delantero|extremo|centrocampista|mediocampista|mediocentro|volante|medio|defensa/,
      /defensor|central|lateral|carrilero|portero|arquero|guardameta|atacante|jugador/,
      /futbolista|joya|perla|promesa|talento|crack|estrella|capitán|internacional|goleador/,
    ],
    staff: [/entrenador|técnico|presidente|director|agente|representante|dt/],
    source: [/según|dice|asegura|afirma\S*|revela|habla/],
  },
};
