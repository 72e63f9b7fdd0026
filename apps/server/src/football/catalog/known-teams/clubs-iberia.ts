import type { ClubTables } from "./notation";

export const iberianClubs: ClubTables = {
  Spain: `
1 | Real Madrid, Real, Madrid?, R. Madrid | merengue(s), madridista(s), Los Blancos, Casa Blanca, Maison Blanche, club blanco, conjunto blanco, equipo blanco, blancos?, Madrilènes?
1 | Barcelona, FC Barcelona, Barça, Barcelone, FC Barcelone, FCB? | culé(s), culer(s), blaugrana(s), azulgrana(s), barcelonista(s), Catalans?, catalães?
1 | Atlético Madrid, Atlético de Madrid, Atl. Madrid, At. Madrid, Atleti, Atlético | colchonero(s), rojiblanco(s)?, Matelassiers
2 | Athletic Club, Athletic Bilbao, Athletic de Bilbao, Ath. Bilbao, Athletic, Bilbao | leones?, rojiblanco(s)?
2 | Real Sociedad, la Real@es | txuri urdin, donostiarra(s)?, realista(s)?
2 | Real Betis, Betis, Betis Séville, Bétis de Sevilha | bético(s), verdiblanco(s)
2 | Sevilla, Sevilla FC, Séville, FC Séville, Sevilha | sevillista(s), nervionense(s)
2 | Valencia, Valencia CF, Valence, FC Valence | valencianista(s), conjunto che, club che
2 | Villarreal, Villareal | Submarino Amarillo, Submarino Amarelo, Yellow Submarine, Sous-marin jaune, groguet(s)
2 | Celta Vigo, Celta de Vigo, Celta | celtista(s), celeste(s)?
2 | Espanyol, Espanyol Barcelone, Espanyol de Barcelona, RCD Espanyol | perico(s), blanquiazul(es)?
2 | Deportivo Alavés, Alavés | babazorro(s)
2 | Deportivo La Coruña, Deportivo de La Coruña, Deportivo A Coruña, Deportivo da Corunha, Deportivo La Corogne, La Corogne, Dépor, Deportivo | deportivista(s)
2 | Elche | franjiverde(s)
2 | Getafe, Geta | azulón, azulones
2 | Girona, Gérone, Gerona |
2 | Levante | granota(s)
2 | Málaga | malaguista(s), boquerones
2 | Mallorca, Majorque, Maiorca, Real Mallorca | bermellón, bermellones
2 | Osasuna | rojillo(s)
2 | Rayo Vallecano, Rayo | rayista(s), franjirrojo(s)
2 | Racing Santander, Racing de Santander, Real Racing Santander, Racing? | racinguista(s)
3 | Real Oviedo, Oviedo | carbayón, carbayones
3 | Albacete, Albacete Balompié |
3 | Almería |
3 | Cádiz, Cadix | cadista(s)
3 | Eibar | armeros
3 | Granada, Grenade | nazaríes
3 | Huesca |
3 | Las Palmas |
3 | Leganés | pepinero(s)
3 | Real Valladolid, Valladolid | Pucela
3 | Real Zaragoza, Zaragoza, Saragosse, Saragoça |
3 | Sporting Gijón, Sporting de Gijón, Sporting@es | sportinguista(s)@es
3 | Tenerife |
3 | Gimnàstic Tarragona, Nàstic |`,
  Portugal: `
1 | Benfica, SL Benfica, Benfica Lisbonne, SLB | águia(s)@pt, encarnado(s)@pt, benfiquista(s), clube da Luz, Eagles?
1 | FC Porto, Porto, Oporto, FCP | dragões@pt, dragão?, azuis e brancos, portista(s), Dragons?
1 | Sporting CP, Sporting, Sporting Portugal, Sporting de Portugal, Sporting Lisbon, Sporting de Lisboa, Sporting Lisbonne, Sporting Clube de Portugal | leões@pt, leão?, leonino(s)@pt, leonina@pt, sportinguista(s)@pt, verdes e brancos
2 | SC Braga, Braga, Sp. Braga, Sporting de Braga, Sporting Braga | arsenalista(s), bracarense(s), guerreiros do Minho, guerreiros?
2 | Vitória de Guimarães, Vitória SC, V. Guimarães, Vitória Guimarães, Guimarães, Vitória? | vimaranense(s), conquistadores, vitoriano(s)
2 | Alverca | ribatejanos?
2 | Arouca | arouquense(s)
2 | AVS, AVS Futebol, AVS SAD, AFS, Aves SAD | avense(s)
2 | Casa Pia | gansos, casapiano(s)
2 | Estoril Praia, Estoril | canarinhos, estorilista(s)
2 | Estrela da Amadora, Estrela Amadora, E. Amadora, Est. Amadora, Estrela | tricolores?, amadorense(s)
2 | Famalicão | famalicense(s)
2 | Gil Vicente | gilista(s), galos?
2 | Moreirense | cónegos
2 | Nacional, Nacional da Madeira, Nacional Madeira, CD Nacional | alvinegros?
2 | Rio Ave | vilacondense(s), rioavista(s)
2 | Santa Clara | açorianos?
2 | Tondela | beirões?
3 | Académica, Académica de Coimbra | Briosa
3 | Académico de Viseu, Académico Viseu, Ac. Viseu, Académico | viriatos
3 | Belenenses, Os Belenenses |
3 | Boavista | axadrezados, panteras?
3 | Chaves, Desportivo de Chaves, GD Chaves, Desp. Chaves | flavienses
3 | Farense | leões de Faro
3 | Feirense |
3 | Felgueiras |
3 | Leixões |
3 | Marítimo | verde-rubros
3 | Oliveirense |
3 | Paços de Ferreira, Paços Ferreira, P. Ferreira, Paços | pacenses, castores
3 | Penafiel |
3 | Portimonense |
3 | Torreense, União Torreense |
3 | União de Leiria, U. Leiria, UD Leiria, União Leiria | leirienses
3 | Vitória de Setúbal, V. Setúbal, Vitória FC | sadinos
3 | Vizela |`,
};
