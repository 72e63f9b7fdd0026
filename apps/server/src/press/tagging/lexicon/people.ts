/** `name | what the press also calls him`. A catalogue may list a player under either. */
export const playerNicknames = `
Vinícius Júnior | Vini, Vini Jr, Vinícius Jr, Vinícius
Neymar | Neymar Jr, Neymar Júnior, Ney
Cristiano Ronaldo | CR7, Ronaldo, Cristiano
Lionel Messi | Leo Messi, La Pulga
Pedro Gonçalves | Pote
José Manuel López | Flaco López, Flaco
Emiliano Martínez | Dibu, Dibu Martínez, Emi Martínez
Cristian Romero | Cuti, Cuti Romero
Gabriel Barbosa | Gabigol
Rodri | Rodri Hernández, Rodrigo Hernández
Pedri | Pedri González
Gavi | Pablo Gavi
Alisson | Alisson Becker
Ederson | Ederson Moraes
Savinho | Sávio
Estêvão | Estêvão Willian
Marc-André ter Stegen | Ter Stegen
Trent Alexander-Arnold | Trent, TAA
Kevin De Bruyne | KDB
Mohamed Salah | Mo Salah
Khvicha Kvaratskhelia | Kvara
Robert Lewandowski | Lewy
Antoine Griezmann | Grizou, Grizi
Zlatan Ibrahimović | Ibra, Zlatan
Sergio Agüero | Kun Agüero, Kun
Pierre-Emerick Aubameyang | Auba
Gianluigi Donnarumma | Gigio Donnarumma
Ángel Di María | Fideo
Javier Hernández | Chicharito
Hirving Lozano | Chucky Lozano
Juan Camilo Hernández | Cucho Hernández, Cucho
Valentín Castellanos | Taty Castellanos
Ezequiel Ávila | Chimy Ávila, Chimy
Federico Valverde | Fede Valverde
Takefusa Kubo | Take Kubo
Abde Ezzalzouli | Abde, Ez Abde
Alejandro Grimaldo | Álex Grimaldo
Daniel Carvajal | Dani Carvajal
Francisco Conceição | Chico Conceição
Samu Aghehowa | Samu, Samu Omorodion
Nicolás González | Nico González
Giorgian de Arrascaeta | Arrascaeta
Memphis Depay | Memphis
Gabriel Magalhães | Gabriel
Erling Haaland | Håland
Kepa Arrizabalaga | Kepa
Fermín López | Fermín
Son Heung-min | Sonny`;

/** Coaches, officials, pundits and former players, whose surnames footballers share. */
export const nonPlayers = `
Abel Ferreira, Alex Ferguson, Álvaro Arbeloa, André Villas-Boas, Andoni Iraola, Ange Postecoglou, Antonio Conte,
Arne Slot, Arsène Wenger, Artur Jorge, Bruno Génésio, Bruno Lage, Carlo Ancelotti, Carlos Carvalhal,
Carlos Corberán, Carlos Vicens, Cesc Fàbregas, Christophe Galtier, Claude Puel, Claudio Ranieri, Claudio Giráldez,
Cristian Chivu, Daniel Farke, David Beckham, David Moyes, Davide Ancelotti, Derek McInnes,
Didier Deschamps, Diego Maradona, Diego Simeone, Cholo Simeone, Dorival Júnior, Eddie Howe,
Eder Sarabia, Edin Terzić, Enzo Maresca, Erik ten Hag, Ernesto Valverde, Fabian Hürzeler,
Fabrizio Romano, Fernando Diniz, Fernando Santos, Filipe Luís, Florentino Pérez, Francesco Farioli,
Frank Lampard, Franck Haise, Frederico Varandas, Gareth Southgate, Gary Neville, Gary O'Neil,
Gennaro Gattuso, Gian Piero Gasperini, Gianni Infantino, Graham Potter, Habib Beye, Hansi Flick,
Hernán Crespo, Hugo Viana, Igor Tudor, Iñigo Pérez, Jacques-Henri Eyraud, Jamie Carragher,
Javier Aguirre, Javier Mascherano, Javier Tebas, Jean-Michel Aulas, Joan Laporta, Johan Cruyff,
John Textor, Jorge Costa, Jorge Jesus, Jorge Mendes, Jorge Sampaoli, José Bordalás, José Mourinho,
Josep Maria Bartomeu, Julen Lopetegui, Julian Nagelsmann, Juninho Pernambucano, Jürgen Klopp,
Keith Andrews, Laurent Blanc, Leila Pereira, Leonardo Jardim, Leonardo Araújo, Liam Rosenior,
Lionel Scaloni, Luciano Spalletti, Luís Campos, Luís Castro, Luis de la Fuente, Luis Enrique,
Luís Figo, Luís Filipe Vieira, Mano Menezes, Manolo González, Manuel Pellegrini,
Marcelino García Toral, Marcelo Bielsa, Marcelo Gallardo, Marco Silva, Martín Anselmi, Martin O'Neill, Michael O'Neill,
Massimiliano Allegri, Mateu Alemany, Mauricio Pochettino, Maurizio Sarri, Medhi Benatia,
Michael Carrick, Michel Platini, Mikel Arteta, Nasser Al-Khelaïfi, Niko Kovač, Noël Le Graët,
Nuno Espírito Santo, Ole Gunnar Solskjær, Oliver Glasner, Pablo Longoria, Paulo Fonseca, Paulo Sousa,
Pedro Proença, Pellegrino Matarazzo, Pep Guardiola, Pierre Sage, Pinto da Costa, Quique Setién,
Rafa Benítez, Régis Le Bris, Renato Gaúcho, Renato Paiva, Roberto De Zerbi, Roberto Mancini,
Roberto Martínez, Rogério Ceni, Ronald Koeman, Ronaldo Fenômeno, Ronaldo Nazário, Roy Keane,
Ruben Amorim, Rudi Garcia, Rui Borges, Rui Costa, Rui Vitória, Russell Martin, Scott Parker, Sean Dyche,
Sérgio Conceição, Simone Inzaghi, Steve Clarke, Steven Gerrard, Thiago Motta, Thierry Henry,
Thomas Frank, Thomas Tuchel, Unai Emery, Vasco Seabra, Villas-Boas, Vincent Kompany, Vítor Pereira, Wayne Rooney, Xabi Alonso,
Xavi Hernández, Zinédine Zidane`;

/** Grounds, places, competitions and publishers whose names hold a team's or a player's. */
export const lookalikes = `
Afrique du Nord, América do Sul, América del Sur, América Latina, Copa América, North America, South America,
Belo Horizonte, Porto Alegre, Porto Rico, Puerto Rico, Vila Real, Viana do Castelo, Santa Maria,
Rio de Janeiro, Buenos Aires, New York, San Francisco, San Sebastián, San Siro, San Mamés, São Januário,
Santiago Bernabéu, Bernabéu, Camp Nou, Nou Camp, Villa Park, Old Trafford, Celtic Park, St James' Park,
St George's Park, Saint George's Park, White Hart Lane, Loftus Road, Stamford Bridge, City Ground, Elland Road, London Stadium, Stade de France, Parc des Princes, Parc OL,
Vila Belmiro, Nilton Santos, Mané Garrincha, Ramón Sánchez-Pizjuán, Benito Villamarín, Carlos Tartiere,
José Alvalade, Afonso Henriques, Estádio do Dragão, Estádio Nacional, Arena Corinthians, Arena do Grêmio,
Joan Gamper, Teresa Herrera, Alfredo Di Stéfano, Ciutat de València, Ciudad Real, Casa Real,
Coupe de France, Tour de France, Championnat de France, champion de France, champions de France,
Copa do Brasil, Taça do Brasil, Copa da Itália, Copa da Alemanha, Libertadores de América,
champion d'Angleterre, champions d'Angleterre, championnat d'Angleterre, championnat d'Italie,
 Supercopa do Brasil, Taça de Portugal, Volta a Portugal, Liga Portugal,
Campeonato de Portugal, Supercopa de España, Coupe d'Italie, Coupe d'Allemagne, Coupe d'Angleterre,
Coupe d'Espagne, Taça de Inglaterra, Taça de Itália, Taça da Alemanha, Copa da Inglaterra,
Cândido de Oliveira, Real Federación, Mundial de Clubes, Paulista, Premier League, Serie A,
France Football, France Bleu, France Info, Ouest-France, Île-de-France, The Athletic, Le Parisien,
Football Italia, Sky Italia, Sky Germany, BBC Scotland, ESPN Brasil, Mundo Deportivo, Diario Sport,
dello Sport, Gazzetta dello Sport, Corriere dello Sport, Sport.fr, Defensa Central, Nueva York, Nova York,
Estadio Deportivo, BBC Sport, RMC Sport, Le 10 Sport, Sport TV, Sky Sport, Paris United, Paris Team,
Barça TV, Benfica TV, Porto Canal, OL Groupe, City Football Group, City Group, Red Bull,
Real Madrid Castilla, Barça Atlètic, Barcelona Atlètic, Bilbao Athletic, Sevilla Atlético,
Atlético Madrileño, Betis Deportivo, Celta Fortuna, Valencia Mestalla, Juventus Next Gen, Milan Futuro`;
